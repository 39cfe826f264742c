format: 1
id: ethan-karimi
title: Walking with a limp
specialty: Orthopaedics
difficulty: 2
presentation: child-limp
hintPool: 4

patient: {name: Ethan Karimi, age: 13, sex: male, manner: guarded}
setting: Urgent treatment centre, 16:40
briefing: He walked in with his mother, who sits back and lets him answer. The triage note says "sore knee, possible sprain".
vitals: {heartRate: 82, bloodPressure: 116/70, respiratoryRate: 16, oxygenSaturation: 99, temperature: 36.7}

topics:
  hip-pain:
    name: Hip or groin pain
    examples: [Any pain in your hip?, Does your hip hurt?, Any groin pain?, Does it hurt in your groin?, Any pain in your thigh?]
  walking:
    name: How he walks
    examples: [Are you limping?, How is your walking?, What have people noticed about your walking?, Does your foot turn out?]

symptoms:
  joint-pain:
    answer: My left knee hurts. That's why I'm limping. | It's my left leg, round the knee.
    onset: Six weeks, maybe. I didn't tell anyone at first. | About six weeks.
    onset-speed: It just sort of crept up. | Slowly.
    trigger: Nothing happened. I didn't fall or get tackled. | I didn't fall or anything.
    site: Above the left knee, and up into my groin. I can't find a sore bit when I press. | The knee, and my groin a bit.
    radiation: It goes up my thigh to the groin. I didn't want to say. | Up to my groin.
    character: A dull ache. Deep inside. | It just aches.
    severity: Four out of ten. Six after school. | Four, mostly.
    timing: Most days. It's worse by the afternoon. | Every day now.
    progression: It's got worse this week. | Worse than it was.
    aggravating: Running and stairs. Being on it, basically. | Running and stairs.
    exertional: Running makes it loads worse. It's okay sitting. | It's bad with running.
    relieving: Sitting down. | Resting it.
    treatments-tried: Mum got me a knee support and some ibuprofen. Didn't do much. | A support and ibuprofen.
    previous-episodes: No. The other leg's fine too. | Never had it before.
  balance:
    answer: I limp. People say my left foot points outwards, like a duck. | I walk with my foot pointing outwards.
    onset: About a month. | A few weeks.
    progression: It's more obvious this week. | Getting worse.
  movement:
    answer: I can still walk on it. I can't get my left sock on, though, because the leg won't bend up right. | I can walk, but socks are hard.
    onset: Two or three weeks. | A few weeks.
  stiffness:
    answer: The top of my leg's stiff, so it's hard to get my sock on. It's no worse in the mornings. | Stiff for socks and stuff.
    onset: Few weeks. | Two or three weeks.
  calf-pain:
    answer: Not my calf. It's my thigh and groin, and the knee. | Higher up, thigh and groin.
    onset: Same as the knee. | It all started together.
  weight-change:
    answer: I've got heavier. Like ten kilos this year. Do we have to talk about it? | I'm heavier than I was.
    onset: Since starting secondary. | The last year or so.

answers:
  complaint: My knee hurts and I'm limping. Mum made me come. | It's just my knee.
  tell-more: Dunno. It's sore. A teacher phoned home about it. | There's not much to say.
  ideas: Growing pains. That's what everyone says. | Growing pains, probably.
  concerns: They think I'm faking to get out of PE. I'm not. | That nobody believes me.
  expectations: A note for PE, I suppose. | Just a note for school.
  impact: I'm late to every lesson. People laugh. | It makes school rubbish.
  injury: I didn't fall or twist it or anything. | I didn't fall. No injury.
  fever: I've not had a fever. I don't feel ill. | No fever.
  local-swelling: The knee's not swollen or red. It looks normal. | Nothing to see.
  joint-mechanics: It doesn't lock or give way. | No clicking or locking.
  sleep: It never wakes me up. | I sleep fine. It never wakes me.
  night-sweats: I don't get sweats at night. | No.
  sweating: I'm not sweaty. | No more than normal.
  recent-illness: I haven't been ill. | No colds or anything.
  back-pain: My back's fine. | No back pain.
  numbness: Nothing's numb. | No tingling.
  weakness: It's not weak. It just hurts. | No weakness.
  testicular: No. Everything's fine there. | Nothing wrong there.
  abdominal-pain: My stomach's fine. | No stomach ache.
  muscle-aches: Only that leg aches. | Nowhere else.
  fatigue: I'm not more tired than normal. | Energy's okay.
  temperature-intolerance: I don't feel the cold specially. | Not really.
  bruising: I don't get bruises. | No bruising.
  mood: I'm a bit fed up. Not depressed or anything. | I'm all right, mostly.
  stress: Some people at school take the mick. It's fine. | Just school.
  exercise-tolerance: I can walk about ten minutes, then I want to sit. | Ten minutes, about.
  development: I've shot up this year. Everything was normal when I was little, Mum says. | I've got taller lately.
  birth-history: Mum says I was born normally, and my baby checks were fine. | Nothing wrong when I was born.
  medical-history: I haven't got anything. No thyroid or kidney stuff. | Nothing.
  surgery: No operations. | None.
  previous-care: The chemist said it was a sprain. I've not had an X-ray. | Only the chemist.
  medication: I don't take any medicines. | Nothing regular.
  anti-inflammatories: I've had ibuprofen a few times. | Some ibuprofen.
  supplements: Just ibuprofen sometimes. | Only that.
  steroids: I've never had steroids. | No.
  allergies: I'm not allergic to anything. | No allergies.
  immunisation: I've had all the school jabs. | Had them all.
  family-history: Nan's got diabetes. Nobody has bad joints. | Just Nan's diabetes.
  living-situation: I live with Mum and my little sister. | Mum and my sister.
  support: Mum's around. | I've got Mum.
  safety-at-home: Home's fine. Nobody's hurt me. | I'm safe.
  occupation: I'm in Year 8. | At school.
  exercise: Gaming, mostly. I was in goal for a bit. | Not much sport.
  diet: Normal stuff. Crisps and pizza. | Whatever's there.
  recent-food: I had a sandwich at one. | Lunch at school.
  travel: We've not been anywhere. | No holidays.
  hip-pain: It aches up my thigh and in my groin too, on the left. I didn't want to say. | Yeah, the left groin and thigh a bit.
  walking: I limp, and my left foot points outwards. People say I walk like a duck. | My left foot sticks outwards when I walk.

findings:
  groin:
    label: Pain extends to the thigh and groin
    weight: 3
    topics: [joint-pain.site, joint-pain.radiation, calf-pain, hip-pain]
    tells: [groin]
    why: Hip pain is referred to the knee along the obturator nerve, which is why this is so often missed.
    question: Does the pain spread anywhere else?
    nudge: Ask whether the knee is the only place where he feels it.
    direction: Pain is not always felt where it is made.
  weeks:
    label: Six weeks of symptoms
    weight: 2
    topics: [joint-pain.onset]
    tells: [six weeks]
    why: A sprain or transient synovitis would have settled long ago.
    question: How long have you had the pain?
    nudge: Find out when it really started.
    direction: The duration rules several causes of a limp in or out.
  no-trauma:
    label: No injury
    weight: 1
    topics: [injury, joint-pain.trigger]
    tells: [didn't fall]
    why: There was no event to cause a sprain.
    question: Did you injure it?
    nudge: Check the triage note's assumption about how it happened.
    direction: A label of sprain needs a mechanism.
  out-toeing:
    label: Walks with the foot turned out
    weight: 2
    topics: [balance, walking]
    tells: [outwards]
    why: The femoral neck rotates externally as the head slips backwards.
    question: Has the way you walk changed?
    nudge: Ask what people have noticed about his walking.
    direction: The shape of a limp can point to the joint at fault.
  restricted:
    label: Cannot bend the leg up to put on a sock
    weight: 2
    topics: [movement, stiffness]
    tells: [sock]
    why: Trouble with socks is lost hip flexion. Being able to walk makes the slip stable, for now.
    question: Can you move the leg normally and put weight on it?
    nudge: Ask which movements he can and cannot manage.
    direction: Everyday tasks test particular joints.
  weight:
    label: Marked weight gain
    weight: 1
    topics: [weight-change]
    tells: [heavier]
    why: Obesity during the growth spurt is the main risk factor.
    question: Has your weight changed recently?
    nudge: Ask tactfully about his weight.
    direction: The load on a growing skeleton matters.
  afebrile:
    label: No fever
    weight: 1
    topics: [fever]
    tells: [fever]
    why: Bone or joint infection must be considered in every limping child.
    question: Have you had a fever?
    nudge: Screen for infection.
    direction: One cause of a limp destroys a joint in days.
  no-night-pain:
    label: No night pain
    weight: 1
    topics: [sleep]
    tells: [never wakes]
    why: Night pain near an adolescent's knee would suggest a bone tumour.
    question: How are you sleeping?
    nudge: Ask how his nights are.
    direction: Mechanical and sinister pains keep different hours.

examination:
  general: {finding: "Well, and in early puberty. Weight 78 kg, above the 99th centile; height on the 75th. No pallor."}
  joints:
    finding: The left knee is normal, with no effusion or tenderness. The left leg lies turned out and is 1 cm short. Internal rotation of the hip is absent and painful, and the thigh rolls outwards as it is flexed. The right hip is normal.
    required: A normal knee with lost internal rotation of the hip locates the problem.
    nudge: Examine the joint above as well as the one that hurts.
  gait:
    finding: A few steps show an antalgic limp, with the left foot turned out and the trunk lurching to the left. No ataxia.
    required: Whether he can bear weight defines stability and prognosis.
    nudge: Watch the few steps that he takes to the couch.

values: {haemoglobin: 138}

tests:
  hip-xray:
    essential: AP and frog-leg lateral views of both hips make the diagnosis and check the other side.
    nudge: Image the joint above the painful one, on both sides and in two views.
    report: The left growth plate is widened, and the femoral head lies behind and below the neck. A line along the top of the neck misses the head. The right hip is normal.
    picture: {slippedEpiphysis: left}
  knee-xray:
    reasonable: It excludes a bone lesion, but must not be the only film.
    report: The left knee is normal for age, with open growth plates.
    picture: {side: left}
  mri-joint:
    reasonable: It finds an early slip when films are normal, but is not needed here.
    report: Oedema around a widened left upper femoral growth plate, with the head displaced backwards. The head is perfused.
  ultrasound-joint:
    reasonable: It looks for an effusion, but cannot replace the film.
    report: A small left hip effusion, with a step at the front of the growth plate.
  joint-aspiration:
    inappropriate: He is well and afebrile after six weeks, with nothing to suggest infection.
reasonableTests: [vitamin-d, blood-film, creatine-kinase]

diagnosis:
  title: Slipped upper femoral epiphysis
  code: M93.0
  synonyms: [SUFE, SCFE, slipped capital femoral epiphysis, slipped femoral epiphysis, slipped epiphysis]
  giveaways: [epiphysis, slip]
  for:
    finding.groin: Knee pain that reaches the groin
    finding.weight: An overweight adolescent
    exam.joints: Lost internal rotation
    test.hip-xray: A displaced femoral head

rivals:
  - title: Transient synovitis of the hip
    for: {finding.afebrile: A limp in a well child}
    against: {finding.weeks: Six weeks at thirteen, answer.recent-illness: No recent virus}
  - title: Perthes disease
    for: {finding.restricted: A gradually stiffening hip}
    against: {test.hip-xray: The head is displaced but not collapsed}
  - title: Osgood-Schlatter disease
    for: {answer.joint-pain.aggravating: Knee pain with activity}
    against: {exam.joints: A normal knee}

management:
  actions:
    off-weight:
      label: Stop him bearing weight at once
      weight: 3
      wordings: [non-weight-bearing, NWB, avoid weight bearing, crutches, wheelchair, bed rest]
    refer:
      label: Refer to orthopaedics today
      weight: 2
      wordings: [orthopaedics, ortho, orthopaedic referral, orthopaedic surgeon]
    fix:
      label: Fix the head in place with a screw
      weight: 3
      wordings: [pinning, screw fixation, in situ fixation, surgical fixation, internal fixation, cannulated screw]
    other-hip:
      label: Assess and follow the other hip
      weight: 1
      wordings: [contralateral hip, other hip, right hip, prophylactic pinning, both hips]
    analgesia:
      label: Relieve the pain
      weight: 1
      wordings: [analgesia, paracetamol, ibuprofen, pain relief]
    causes:
      label: Address weight and consider an endocrine cause
      weight: 1
      wordings: [weight management, dietitian, thyroid function, TFTs, endocrine screen]
  harmful:
    walk:
      label: Letting him keep walking on it
      penalty: 3
      why: A stable slip can become unstable, with a high risk of avascular necrosis.
      wordings: [weight bear as tolerated, continue normal activity, return to sport now, send home]
    manipulate:
      label: Forcing the hip back into position
      penalty: 2
      why: It can tear the blood supply to the head.
      wordings: [closed reduction, manipulate the hip, forceful reduction]
  modelPlan: Make him non-weight-bearing now, in a wheelchair. Paracetamol for pain. Same-day orthopaedic referral for in situ screw fixation. Assess the other hip and follow it until growth ends. Check thyroid function, and offer sensitive help with weight management. Write to the school.

hints:
  thinking:
    - {needs: [], leadsTo: finding.groin, text: "In a child, the place that hurts is not always the place that is wrong. Map the whole of the pain."}
    - {needs: [finding.groin], leadsTo: exam.joints, text: "The pain runs higher than the knee. Test rotation in the joint above."}
    - {needs: [exam.joints], leadsTo: test.hip-xray, text: "The knee is innocent. Think which part of a thirteen-year-old's hip is weakest, and image it."}
  historyDone: Weeks of ache without injury, a foot that turns out and a leg that will not bend up do not come from a knee. Use his age and build.
  examinationDone: A short leg that rolls out as it flexes has changed shape near its top.
  investigationsDone: Draw a line along the top of each femoral neck, and see how much of the head it cuts on each side.

teaching: Knee pain in an adolescent is hip pain until the hip has been examined. Lost internal rotation in an overweight teenager is a slipped upper femoral epiphysis; ask for AP and frog-leg views of both hips. Stop weight bearing at once and refer the same day for fixation. The other side slips in a fifth or more.

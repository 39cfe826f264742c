format: 1
id: luca-brannigan
title: He has started limping
specialty: Paediatrics
difficulty: 2
presentation: child-limp
hintPool: 4

patient: {name: Luca Brannigan, age: 5, sex: male, manner: calm, speaker: {name: Sunita Brannigan, relation: mother}}
setting: Children's emergency department, 10:50
briefing: Brought by his mother on the advice of NHS 111. He is sitting on the couch with a sticker book.
vitals: {heartRate: 98, bloodPressure: 98/60, respiratoryRate: 22, oxygenSaturation: 99, temperature: 37.2}

topics:
  hip-pain:
    name: Hip or groin pain
    examples: [Does his hip hurt?, Any pain in his hip?, Any groin pain?, Is the pain in his hip or his knee?]
  in-himself:
    name: How he is in himself
    examples: [Is he well in himself?, How is he in himself?, Has he been well in himself?]

symptoms:
  joint-pain:
    answer: He says his right leg hurts, and he's limping on it. | His right leg is sore.
    onset: Only since yesterday morning. | It began yesterday morning.
    onset-speed: He went to bed fine and got up with it. | It was there when he woke.
    trigger: Nothing that we know of. There was no tumble at home or school. | No tumble or knock.
    site: He points to the crease at the top of his right thigh. Nowhere else. | The crease at the top of the thigh.
    radiation: Sometimes he rubs down towards the knee. | A little towards the knee.
    character: He just says it's achy. | An ache, I think.
    severity: Mild, I'd say. He winces but doesn't cry. | It's not distressing him much.
    timing: It's worst on getting up, and loosens a little later. | Mostly when he first moves.
    progression: It's no worse today, perhaps slightly better. | About the same or a touch better.
    aggravating: Running, and swinging his leg into the car seat. | Running and twisting it.
    exertional: It bothers him on the move, and not when he's sitting. | Only when he's active.
    relieving: Resting with the knee a bit bent. | Keeping it still.
    treatments-tried: I gave him ibuprofen last night, and he moved much more easily. None today. | One dose of ibuprofen, which helped.
    previous-episodes: No, he's never limped before. | This is the first time.
  balance:
    answer: He has a limp on the right, but he isn't wobbly or clumsy. | Just the limp.
    onset: From yesterday morning. | Since yesterday morning.
  movement:
    answer: He will put his weight on it. He walked in from the car, just lopsidedly. | He puts his weight on it, with a limp.
    onset: He's been like that from yesterday morning. | Since yesterday morning.
  stiffness:
    answer: That leg's a little stiff when he gets up. | A bit stiff first thing.
    onset: Since yesterday morning. | From yesterday morning.
  calf-pain:
    answer: It's not his calf. It's up in the crease at the top of the thigh. | Higher, in the crease of the leg.
    onset: Since yesterday morning. | From yesterday morning.

answers:
  complaint: He's started limping. I thought it was best to have it looked at. | He has a limp, and we're not sure why.
  tell-more: I thought it might be a dead leg at first, but it hasn't worn off. | It just hasn't gone away by itself.
  ideas: I assumed he'd pulled something. | A strain, perhaps.
  concerns: The person on the phone mentioned infection in the joint. I'd like that ruled out. | Mainly that it's an infection.
  expectations: I'd like to know what it is, and what to watch for. | An examination and some advice.
  impact: He's missed school, and swimming. | He's off school with it.
  fever: He's had no fever with this. I've checked morning and night. | No fever at all.
  recent-illness: He had a streaming cold about ten days ago, and got over it by himself. | A streaming cold, ten days back.
  runny-nose: His nose is clear now, but he had a streaming cold ten days ago. | Not since that streaming cold.
  cough: He coughed a little with a streaming cold ten days ago. It's gone. | Only with that streaming cold.
  sore-throat: He hasn't had a sore throat. | His throat's been fine.
  injury: He's had no tumble or knock. I asked his teacher as well. | No tumble that anyone saw.
  child-behaviour: He's his usual cheerful self, playing and chatting. | Cheerful as ever.
  fatigue: He's cheerful and has plenty of energy. | Not tired. He's cheerful.
  appetite: He's eating well. | He finished his breakfast.
  fluid-intake: He's drinking normally. | As much as usual.
  sleep: He slept right through. The leg didn't wake him. | He slept right through.
  bruising: He has no unusual bruises or bleeding. | No unusual bruises.
  local-swelling: There's no swelling, redness or heat that I can find. | The leg looks normal.
  rash: He has no rash or cuts. | His skin's clear.
  weight-change: He hasn't lost any weight. | He's growing normally.
  night-sweats: He isn't sweating at night. | None.
  sweating: He hasn't been sweaty. | Not clammy.
  colour-change: His colour's normal. | He isn't pale.
  abdominal-pain: He has no tummy ache. | His tummy's fine.
  testicular: His testicles looked normal in the bath, and he hasn't complained. | Nothing wrong there.
  back-pain: His back doesn't hurt. | No back pain.
  weakness: The leg isn't weak, just sore. | No weakness.
  exercise-tolerance: He'll put his weight on it and walk across a room, but he won't run. | He puts his weight on it for short distances.
  medical-history: He has no conditions. His newborn sickle cell test was clear. | He's healthy.
  birth-history: He was born at term, head first, and his hip checks were normal. | A normal birth.
  development: He walked at thirteen months and has kept up with everything. | All normal.
  immunisation: He's had all his vaccines, including the pre-school ones. | Fully vaccinated.
  surgery: He's had no operations. | None.
  medication: He takes nothing regularly. | No regular medicines.
  anti-inflammatories: He had one dose of ibuprofen last night, and it helped. | Ibuprofen, once.
  supplements: Just that one dose of ibuprofen. | Only ibuprofen.
  antibiotics: He's had no antibiotics. | None lately.
  allergies: He has no allergies. | None.
  family-history: There's no arthritis or hip trouble in the family. | Nothing relevant.
  living-situation: He lives with me, his dad and his baby sister. | With both parents and his sister.
  safety-at-home: He's safe. Only we and the school look after him. | I've no worries about that.
  support: We can easily bring him back. I'm on maternity leave. | I'm at home with him.
  occupation: He's in Year 1 at school. | He's at infant school.
  exercise: He swims and rides his scooter. | Swimming and scooting.
  diet: He eats most things. | A normal diet.
  travel: We haven't been abroad. | No travel.
  hip-pain: I think it is his hip. He points to the crease at the top of his right thigh. | He shows me the crease at the top of that leg.
  in-himself: He's perfectly well in himself, cheerful and playing. | As cheerful as ever, apart from the leg.

findings:
  acute:
    label: Began only yesterday
    weight: 1
    topics: [joint-pain.onset, balance.onset, movement.onset, stiffness.onset, calf-pain.onset]
    tells: [yesterday morning]
    why: A limp of weeks would suggest Perthes disease, arthritis or malignancy.
    question: When did the pain start?
    nudge: Establish how long this has been going on.
    direction: Short and long limps have different causes.
  hip:
    label: Pain in the right groin crease
    weight: 1
    topics: [joint-pain.site, calf-pain, hip-pain]
    tells: [crease]
    why: The groin is where hip pain is felt.
    question: Where exactly does it hurt?
    nudge: Ask where he points.
    direction: A limp can come from anywhere between the spine and the sole.
  viral:
    label: A cold ten days ago
    weight: 2
    topics: [recent-illness, runny-nose, cough]
    tells: [streaming cold]
    why: A viral infection often comes one to two weeks before.
    question: Has he been unwell recently?
    nudge: Ask about his health over the last few weeks.
    direction: Joints sometimes react to something that has already passed.
  afebrile:
    label: No fever
    weight: 3
    topics: [fever]
    tells: [no fever]
    why: Fever is the strongest predictor of septic arthritis.
    question: Has he had a fever?
    nudge: Ask about his temperature at home.
    direction: This is the first question in sorting a dangerous limp from a harmless one.
  weight-bearing:
    label: Still bearing weight
    weight: 3
    topics: [movement, exercise-tolerance]
    tells: [his weight on it]
    why: A child with a septic hip usually refuses to stand.
    question: Can he bear weight on the leg?
    nudge: Find out how much he will use the leg.
    direction: What he is willing to do measures how inflamed it is.
  well:
    label: Well in himself
    weight: 1
    topics: [child-behaviour, fatigue, in-himself]
    tells: [cheerful]
    why: Infection and leukaemia make children miserable or tired.
    question: Is he playing and behaving as usual?
    nudge: Ask about his energy and his play.
    direction: The whole child tells you more than the leg.
  no-trauma:
    label: No injury
    weight: 1
    topics: [injury, joint-pain.trigger]
    tells: [tumble]
    why: Fractures, accidental or not, must be considered.
    question: Has he had any injury?
    nudge: Ask about falls and knocks.
    direction: The commonest cause of a limp should be asked about directly.
  no-night-pain:
    label: No night pain
    weight: 1
    topics: [sleep]
    tells: [slept right through]
    why: Pain that wakes a child suggests malignancy or bone infection.
    question: How has he been sleeping?
    nudge: Ask what his nights have been like.
    direction: One red flag shows itself only after bedtime.

examination:
  general:
    finding: Bright, chatty and well perfused. No pallor or bruising. Weight 19 kg.
    required: A well-looking child is much less likely to have sepsis or leukaemia.
    nudge: Decide first whether he looks well or ill.
  joints:
    finding: The right hip rests slightly flexed. Gentle rolling is comfortable, but internal rotation is mildly limited and sore at its end. No warmth, swelling or bony tenderness. Knee, ankle, sole and other joints normal.
    required: Mild restriction at the end of range is unlike the rigid guarding of a septic hip.
    nudge: Examine the whole limb, and roll and rotate each hip.
  gait:
    finding: Walks willingly with a mild antalgic limp on the right. Will not hop on that leg. No ataxia.
    required: Weight bearing is a key predictor and should be seen.
    nudge: Watch him cross the room.

values: {crp: 6, esr: 9, white-cells: 8.9}

tests:
  crp:
    reasonable: A CRP below 20 is reassuring, but a well, walking child with no fever can be watched without it.
  fbc:
    reasonable: It screens for infection and leukaemia, and is needed if a red flag appears or the limp persists.
  ultrasound-joint:
    reasonable: It confirms an effusion, but cannot say whether it is infected.
    report: A small, clear effusion in the right hip. The left is normal.
  joint-aspiration:
    inappropriate: With no predictor of sepsis, it would mean a needless anaesthetic.
    report: 1 mL of clear, straw-coloured fluid. Few cells and no organisms.
  mri-joint:
    inappropriate: It is kept for a limp that persists or has red flags.
    report: A small right hip effusion. Normal marrow and femoral head.
reasonableTests: [hip-xray, blood-film, blood-cultures, knee-xray, lower-leg-xray, creatine-kinase]

diagnosis:
  title: Transient synovitis of the hip
  code: M67.3
  synonyms: [transient synovitis, irritable hip, toxic synovitis, post-viral synovitis, reactive synovitis]
  giveaways: [synovitis]
  for:
    finding.viral: A recent cold
    finding.afebrile: No fever
    finding.weight-bearing: Still walking
    exam.joints: Mildly limited internal rotation

rivals:
  - title: Septic arthritis
    for: {finding.hip: An acutely painful hip}
    against: {finding.afebrile: No fever, finding.weight-bearing: Bears weight, test.crp: CRP well below 20}
  - title: Perthes disease
    for: {exam.joints: Limited rotation in a boy of five}
    against: {finding.acute: Only one day of symptoms}
  - title: Acute lymphoblastic leukaemia
    for: {briefing: A young child with a limp}
    against: {finding.no-night-pain: No night pain, test.fbc: Normal blood count}

management:
  actions:
    nsaid:
      label: Give ibuprofen or paracetamol
      weight: 2
      wordings: [ibuprofen, NSAID, paracetamol, analgesia]
    rest:
      label: Rest at home until it settles
      weight: 3
      wordings: [rest, avoid sport, limit activity, reduce activity, conservative management]
    review:
      label: Review within two to three days
      weight: 3
      wordings: [48 hours, 72 hours, follow-up, limp clinic, recheck]
    return:
      label: Return at once for fever or refusal to walk
      weight: 1
      wordings: [safety-net, return if fever, red flags, return if worse]
    persistent:
      label: Image the hip if the limp lasts beyond a week
      weight: 1
      wordings: [X-ray if persists, Perthes, imaging if persistent, orthopaedics if persists]
  harmful:
    washout:
      label: Operating on the hip
      penalty: 2
      why: Nothing suggests pus in the joint.
      wordings: [urgent washout, arthrotomy, take to theatre]
    antibiotics:
      label: Blind antibiotics
      penalty: 1
      why: They do not help, and would mask an evolving infection.
      wordings: [start antibiotics, flucloxacillin, oral antibiotics, cefalexin]
  modelPlan: Reassure his mother and let him go home to rest, with regular ibuprofen. Follow-up in 48 hours to confirm that he is improving. Safety-net clearly, to return the same day for fever, worse pain or refusal to walk. If the limp lasts beyond a week, X-ray the hips to look for Perthes disease.

hints:
  thinking:
    - {needs: [], leadsTo: finding.afebrile, text: "With any limping child, first try to exclude infection in the joint. Start with his temperature."}
    - {needs: [finding.afebrile], leadsTo: finding.weight-bearing, text: "One predictor of infection is absent. The next is what he will do on the leg."}
    - {needs: [finding.weight-bearing], leadsTo: finding.viral, text: "This is looking mild. Ask what happened in the last fortnight that might have stirred up a joint."}
  historyDone: A well child, a short story and a virus the week before. List the red flags and see how many he has.
  examinationDone: The hip objects only at the end of its range. An infected one would not let you move it at all.
  investigationsDone: The story and examination decide whether a limping child needs tests. If you find no red flag, none is needed today, and early review is the safeguard.

teaching: Transient synovitis is the commonest cause of an acute limp between three and nine, but is diagnosed by excluding septic arthritis. Fever above 38.5 °C, refusal to bear weight, a white count above 12 and raised inflammatory markers each add to that risk. A well, walking child with no fever needs no tests at first. Review within days, and think of Perthes disease if it persists.

format: 1
id: idris-lockwood
title: A back that keeps aching
specialty: Primary care
difficulty: 2
presentation: back-pain
hintPool: 4

patient: {name: Idris Lockwood, age: 27, sex: male, manner: calm}
setting: GP surgery, 08:40
briefing: Newly registered, and asking whether he could have some more physiotherapy for his back. He looks fit, and says that he would rather stand.
vitals: {heartRate: 68, bloodPressure: 120/74, respiratoryRate: 14, oxygenSaturation: 99, temperature: 36.8}

topics:
  heel-pain:
    name: Heel and tendon pain
    examples: [Any heel pain?, Do your heels hurt?, Any trouble with your Achilles tendons?, Any pain in the soles of your feet?]
  uveitis:
    name: Past inflammation of the eye
    examples: [Have you had uveitis?, Have you ever had iritis?, Have you ever had an inflamed eye?]

symptoms:
  back-pain:
    answer: Yes, my back aches most days. I've more or less got used to it. | It's a nagging backache.
    onset: About three years ago, when I was twenty-four. | Three years or so.
    onset-speed: Very gradually. I couldn't name the day it started. | It crept up over months.
    trigger: Nothing set it off. I've blamed two mattresses and an office chair. | There was no injury.
    site: Low down, and deep in the buttocks. Sometimes the left buttock, sometimes the right. | The low back, and one buttock or the other.
    radiation: Into one buttock or the other, swapping sides. Never below the knee. | Only as far as the buttock.
    character: A deep, dull ache. | Dull and deep.
    severity: Five or six out of ten at worst, and two at best. | Up to a six.
    timing: It wakes me at about four in the morning, and it's bad until mid-morning. Evenings are best. | From four in the morning until about ten.
    progression: It's slowly become more persistent over the last year. | Gradually worse.
    aggravating: Rest, strangely. A lie-in or a long meeting is the worst thing. It's better when I'm active. | Keeping still. I'm better when I'm active.
    relieving: It's much better when I'm active. A swim nearly clears it. | It's better when I'm active.
    exertional: It's better when I'm active, and worse with rest, which seems backwards. | Better when I'm active.
    positional: No one position is bad. It's staying in any of them. | Posture doesn't matter much.
    treatments-tried: Ibuprofen works remarkably well, within hours. Paracetamol does nothing, and physio helped a little. | Ibuprofen is very effective.
    previous-episodes: It's come and gone in flares over the three years, but I had nothing before that. | Only these three years.
  stiffness:
    answer: I'm stiff for an hour and a half every morning. Socks are a challenge. | An hour and a half, each morning.
    onset: For at least two years. | A couple of years.
    site: In my lower back. | The low back.
    relieving: A hot shower, and moving around. | Getting going.
  joint-pain:
    answer: My joints are all right, but the back of my right heel has been sore where the tendon joins. | Only my right heel.
    onset: About four months. | Since the autumn.
    timing: It's worst for the first few steps of the day. | First thing.
  red-eye:
    answer: My eyes are fine now. Last year the left went red and painful, and I needed steroid drops for six weeks. | One bad eye last year, treated with drops.
    onset: About fourteen months ago. | Just over a year ago.
  eye-pain:
    answer: Not now, but last year my left eye was very painful and red. The eye hospital gave me drops. | Only that once, when I had the drops.
    onset: Fourteen months ago. | Last year.
  fatigue:
    answer: I'm more tired than I should be at my age. | Fairly tired.
    onset: A year or so. | About a year.
  movement:
    answer: I can't bend as far as I could. I used to touch my toes. | Bending is limited.
    onset: Over the last two years. | Gradually.

answers:
  complaint: It's my back. It keeps aching, and I wondered about some more physio. | I've a backache that won't go away.
  tell-more: I've been told it's posture, so I bought a standing desk. It hasn't made much difference. | I've done all the things I was told to, and it's still there.
  ideas: Too much time at a computer, I assume. | Bad posture, probably.
  concerns: If I'm like this now, I do wonder what I'll be like at fifty. | The long term, really.
  expectations: A physio referral, unless you have a better idea. | More physio, I suppose.
  impact: I avoid long drives and the cinema, and I'm slow to start at work. | It's a nuisance more than a disability.
  sleep: My back wakes me at about four in the morning, and I have to get up and walk about. | I'm up at four in the morning most nights.
  vision: My sight's normal. | I see perfectly well.
  photophobia: Light doesn't bother me at present. | Not now.
  numbness: No, I've no numbness or tingling. | Sensation's normal.
  saddle-numbness: No, everything feels normal down there. | No numbness there.
  weakness: No, my legs are strong. | No weakness.
  urinary: My bladder works normally. | No problems.
  incontinence: No, I have full control. | No accidents.
  fever: No, I've had no fevers. | No temperature.
  night-sweats: No, I don't sweat at night. | My nights are dry.
  weight-change: My weight's stable. | No change.
  rash: No, I've no rashes or psoriasis. | My skin's clear.
  bowel-habit: My bowels are normal, with no diarrhoea or blood. | Quite regular.
  diarrhoea: No, I don't get diarrhoea. | None.
  genital-symptoms: No, I've had no discharge or soreness. | Nothing like that.
  local-swelling: No, no joints, fingers or toes have swollen. | No swelling.
  neck-stiffness: My neck's fine so far. | No neck pain.
  chest-pain: No, I've had no chest pain. | None.
  injury: I've never injured my back. | No injuries.
  recent-illness: I had no infection before it began. | Nothing beforehand.
  mood: My mood's good, on the whole. | I'm fine in myself.
  medical-history: Only an inflamed eye last year, which needed steroid drops. No asthma, ulcers or kidney trouble. | Just the eye that needed drops.
  lung-history: No, I don't have asthma. | No lung problems.
  steroids: I've never taken steroid tablets, and my immune system's normal. | No steroid tablets.
  surgery: I've had no operations. | None.
  previous-care: My old GP sent me for physio twice. I've never had blood tests or a scan. | Only physio.
  medication: I'm not prescribed anything. | No regular medicines.
  anti-inflammatories: I take ibuprofen a couple of times a week, and it works remarkably well. | Ibuprofen, which is very effective.
  supplements: I buy ibuprofen, which works remarkably well, but I try to ration it. | Only ibuprofen.
  allergies: I've no allergies. | None.
  family-history: My father has a rigid, stooped back and can't turn his head. He's never had it looked at. An aunt has Crohn's. | Dad's very stooped, and my aunt has Crohn's.
  smoking: I smoke about five a day, and have since university. | Five a day.
  alcohol: I drink three or four pints a week. | A few pints.
  recreational-drugs: No, I don't use drugs, and I've never injected. | None.
  diet: I eat well, mostly vegetarian. | A decent diet.
  exercise: I swim twice a week and cycle to work. | Swimming and cycling.
  occupation: I'm a town planner, so mostly at a desk. | I work in planning.
  living-situation: I live with my girlfriend. | With my girlfriend.
  support: I'm independent, and my girlfriend is very patient. | I've good support.
  travel: I haven't been outside Europe. | No recent travel.
  immunisation: I've had all the routine vaccines. | Up to date.
  sexual-history: I've had one partner for five years. | Just my girlfriend.
  driving: I drive, with plenty of stops. | Yes, I drive.
  heel-pain: The back of my right heel has been sore for about four months, where the tendon joins. | Yes, my right heel.
  uveitis: My left eye was red and painful last year, and I needed steroid drops. Iritis, I think they called it. | Once, last year, and it cleared with drops.

findings:
  young-chronic:
    label: Three years of back pain
    weight: 1
    topics: [back-pain.onset, back-pain.previous-episodes]
    tells: [twenty-four, three years]
    why: Back pain that starts before 45 and lasts over three months should be screened for inflammation.
    question: When did the back pain start?
    nudge: Establish how long this has really been going on.
    direction: Age at onset and duration change the list of causes.
  morning:
    label: Ninety minutes of morning stiffness
    weight: 3
    topics: [stiffness]
    tells: [hour and a half]
    why: Stiffness for more than 30 minutes is an inflammatory feature.
    question: Is your back stiff in the morning?
    nudge: Ask about stiffness on getting up.
    direction: Its duration separates two broad kinds of back pain.
  better-moving:
    label: Better with exercise, worse with rest
    weight: 3
    topics: [back-pain.relieving, back-pain.aggravating, back-pain.exertional]
    tells: [when I'm active]
    why: This is the reverse of mechanical pain.
    question: What makes the pain better?
    nudge: Compare how his back responds to rest and to exercise.
    direction: The answer divides back pain into two broad kinds.
  night:
    label: Wakes in the second half of the night
    weight: 2
    topics: [sleep, back-pain.timing]
    tells: [four in the morning]
    why: Inflammatory pain builds during hours of stillness.
    question: Does the pain affect your sleep?
    nudge: Ask about his nights.
    direction: A strained back is usually glad to lie down.
  buttocks:
    label: Alternating buttock pain
    weight: 1
    topics: [back-pain.site, back-pain.radiation]
    tells: [buttock]
    why: It arises from the sacroiliac joints.
    question: Where exactly is the pain?
    nudge: Have him show you precisely where it is.
    direction: Not all low back pain comes from the lumbar spine.
  eye:
    label: A painful red eye last year
    weight: 2
    topics: [red-eye, eye-pain, medical-history, uveitis]
    tells: [drops]
    why: Anterior uveitis is the commonest feature outside the skeleton.
    question: Have you ever had a red or painful eye?
    nudge: Ask about past trouble elsewhere, including his eyes.
    direction: Some back diseases have companions in other organs.
  heel:
    label: Pain at the Achilles insertion
    weight: 1
    topics: [joint-pain, heel-pain]
    tells: [heel]
    why: Enthesitis is the basic lesion of spondyloarthritis.
    question: Do you have pain in any other joints?
    nudge: Ask about aches in his limbs.
    direction: A second site may share the same process.
  nsaid-response:
    label: A striking response to ibuprofen
    weight: 1
    topics: [back-pain.treatments-tried, anti-inflammatories, supplements]
    tells: [remarkably well]
    why: A good response to NSAIDs within 48 hours supports the diagnosis.
    question: What have you tried for the pain?
    nudge: Find out what he has taken, and how well it worked.
    direction: A response to treatment is evidence too.
  father:
    label: Father has a rigid spine
    weight: 1
    topics: [family-history]
    tells: [stooped]
    why: The disease is strongly heritable, largely through HLA-B27.
    question: Does anything run in your family?
    nudge: Ask about his parents' health.
    direction: Some causes of back pain are inherited.

examination:
  spine:
    finding: Flattened lumbar curve. Flexion and side bending are reduced, and Schober's test gains only 3 cm. Stressing either sacroiliac joint hurts. Chest expansion 4 cm. Straight leg raise painless.
    required: It shows restriction in more than one plane, and sacroiliac tenderness.
    nudge: Measure how far his back moves, forwards and sideways.
  joints:
    finding: Tender at the insertion of the right Achilles tendon. Hips move fully. No synovitis or swollen digits.
    required: Enthesitis and hip disease support the diagnosis and affect the outlook.
    nudge: Check his hips and the tendons of his feet.

values: {crp: 22, esr: 32, haemoglobin: 138}

tests:
  hip-xray:
    essential: Imaging the sacroiliac joints confirms the diagnosis, with MRI if the film is normal.
    alternatives: [mri-sacroiliac, mri-spine]
    nudge: Image the joints where the spine meets the pelvis.
    report: Both sacroiliac joints have blurred, eroded margins with sclerosis on either side. The hips are normal.
    picture: {sacroiliitis: true}
  crp:
    essential: A raised level supports inflammation, though a normal one would not exclude it.
    alternatives: [esr]
    nudge: Check an inflammatory marker.
  hla-b27:
    reasonable: It adds weight, but is neither necessary nor sufficient.
    report: Positive.
  mri-sacroiliac:
    reasonable: It shows active inflammation years before a plain film.
    report: Marrow oedema on both sides of both sacroiliac joints, with erosions.
  mri-spine:
    reasonable: An inflammatory protocol shows the extent.
    report: Marrow oedema at several vertebral corners and around both sacroiliac joints. No disc prolapse or compression.
  spine-xray:
    reasonable: It looks for new bone.
    report: Slight squaring of the upper lumbar vertebral bodies, with dense corners. No fracture or bridging bone.
    picture: none
  ultrasound-joint:
    reasonable: It can confirm enthesitis.
    report: The right Achilles insertion is thickened, with increased Doppler flow.
  bone-scan:
    inappropriate: It is insensitive here and carries a large dose of radiation.
    report: Mildly increased uptake at both sacroiliac joints.
reasonableTests: [rheumatoid-factor, anti-ccp, vitamin-d, faecal-calprotectin, ana, urate, sti-screen]

diagnosis:
  title: Ankylosing spondylitis
  code: M45
  synonyms: [AS, ank spond, axial spondyloarthritis, axial SpA, axSpA, axial spondyloarthropathy, radiographic axial spondyloarthritis, Bechterew's disease, spondyloarthritis, spondyloarthropathy]
  giveaways: [ankylosing, bamboo]
  for:
    finding.morning: Prolonged morning stiffness
    finding.better-moving: Improves with exercise
    finding.eye: Previous uveitis
    test.hip-xray: Bilateral sacroiliitis

rivals:
  - title: Mechanical back pain
    for: {answer.occupation: A desk job}
    against: {finding.better-moving: Worse with rest, finding.night: Wakes him, test.crp: Raised CRP}
  - title: Lumbar disc prolapse
    for: {finding.buttocks: Pain into the buttock}
    against: {exam.spine: Painless straight leg raise, answer.numbness: No root symptoms}
  - title: Reactive arthritis
    for: {finding.heel: Enthesitis and eye disease in a young man}
    against: {answer.recent-illness: No preceding infection, finding.young-chronic: Insidious over years}

management:
  actions:
    refer:
      label: Refer to rheumatology
      weight: 3
      wordings: [rheumatology, rheumatologist, spondyloarthritis clinic, inflammatory back pain clinic]
    nsaid:
      label: Start a regular NSAID
      weight: 3
      wordings: [NSAID, naproxen, ibuprofen, etoricoxib, celecoxib, anti-inflammatory]
    exercise:
      label: Arrange a structured exercise programme
      weight: 2
      wordings: [physiotherapy, physio, exercise programme, stretching, hydrotherapy]
    biologic:
      label: Escalate to a biologic if NSAIDs fail
      weight: 1
      wordings: [anti-TNF, biologic, adalimumab, TNF inhibitor, secukinumab]
    eye:
      label: Advise same-day care for a red eye
      weight: 1
      wordings: [uveitis, red eye, iritis, eye casualty]
    smoking:
      label: Help him to stop smoking
      weight: 1
      wordings: [stop smoking, smoking cessation, quit smoking, nicotine replacement]
  harmful:
    rest:
      label: Advising rest or manipulation
      penalty: 1
      why: Rest worsens stiffness, and a stiff spine can fracture under manipulation.
      wordings: [bed rest, spinal manipulation, chiropractor]
    steroids:
      label: Starting long-term oral steroid
      penalty: 1
      why: It does little for axial disease and thins the bones.
      wordings: [long-term steroids, oral prednisolone, maintenance prednisolone]
  modelPlan: Refer to rheumatology. Start regular naproxen with a PPI, and switch NSAID after two to four weeks if it fails. Arrange specialist physiotherapy and a daily exercise programme. If it stays active, the specialist may offer an anti-TNF drug. Offer smoking cessation support. He should seek same-day care for a painful red eye.

hints:
  thinking:
    - needs: []
      leadsTo: finding.better-moving
      text: Most back pain is mechanical, so it worsens with use and eases with rest. Check whether his obeys that rule.
    - needs: [finding.better-moving]
      leadsTo: finding.morning
      text: His back breaks the mechanical rule. See whether the start of his day points the same way.
    - needs: [finding.morning]
      leadsTo: finding.eye
      text: Inflammation of the spine in a young adult often keeps company with trouble in the eyes, skin or gut.
  historyDone: A young man has years of pain that thrives on stillness, with an eye, a tendon and a parent also involved. Treat them as one story.
  examinationDone: Movement is lost in more than one direction, and he is tender where ligament and tendon meet bone.
  investigationsDone: Both joints at the back of the pelvis are eroded and the markers are raised. Posture does not do that.

teaching: Back pain that starts before 45, lasts over three months, wakes the patient late in the night and improves with movement is inflammatory. Ask about uveitis, psoriasis, bowel disease, heel pain and family history. Normal CRP, HLA-B27 or X-rays do not exclude axial spondyloarthritis, so refer on the history. Exercise and NSAIDs come first, then biologics.

format: 1
id: clive-wojcik
title: An ache in my leg
specialty: Primary care
difficulty: 1
presentation: leg-pain
hintPool: 3

patient: {name: Clive Wojcik, age: 66, sex: male, manner: stoical}
setting: GP surgery, 15:30
briefing: A rare visitor to the surgery, here about an ache in his leg. He sits with his cap on his knee and seems comfortable.
vitals: {heartRate: 74, bloodPressure: 154/88, respiratoryRate: 15, oxygenSaturation: 96, temperature: 36.5}

topics:
  rest-pain:
    name: Foot pain at night
    examples: [Do you get pain in your feet at night?, Does the leg hurt in bed?, Do you have to hang your leg out of bed?]
  foot-ulcers:
    name: Foot ulcers
    examples: [Any ulcers on your feet?, Any wounds that won't heal?, Have any of your toes gone black?]

symptoms:
  calf-pain:
    answer: I get an ache in the right calf. It's not there now. | The right calf aches at times.
    onset: Eight months or so. | Since last spring.
    onset-speed: It came on slow. | Bit by bit.
    trigger: Nothing happened. I first noticed it out with the dog. | No injury or anything.
    site: In the meat of the right calf. The left, a touch. | The right calf, mostly.
    radiation: It stays put. Nothing in the thigh or backside. | It doesn't spread.
    character: A cramp. Like it's being squeezed. | A tight cramp.
    severity: Six out of ten, when it's on. | About six.
    timing: Only when I've walked about two hundred yards. Same lamp post every day. | After two hundred yards, every time.
    progression: A little worse than in the summer. No sudden change. | Slowly worse.
    aggravating: Walking. Two hundred yards on the flat, less uphill. | Walking two hundred yards.
    relieving: I stand still for two minutes and it's gone. No need to sit. | I just stand still a bit.
    exertional: It comes after two hundred yards. I stand still for two minutes and it goes. | Two hundred yards brings it on, and it goes if I stand still.
    positional: Sitting or bending forward makes no odds. | Position doesn't come into it.
    treatments-tried: Deep Heat. Waste of money. | Only a rub.
    previous-episodes: Never before last spring. | No, not before the spring.
  sexual-function:
    answer: I've not managed an erection for a while, since you ask. | Erections have gone.
    onset: A couple of years. | Two years.
  hair-nails:
    answer: The hair's gone from my shins. I blamed my socks. | My shins have gone bald.
    onset: A year or so. | About a year.

answers:
  complaint: I've an ache in my leg. It's probably just age. | It's this leg. It aches.
  tell-more: It comes, it goes. I'd not have bothered you, but my daughter booked it. | Not much to add. It's a nuisance.
  ideas: Arthritis, I'd have thought. | Wear and tear.
  concerns: I'd not like to give up the dog. | Not being able to take the dog out.
  expectations: A tablet, if there is one. | Whatever you think.
  impact: I've given up walking to the match. | I don't get as far as I did.
  exercise-tolerance: Two hundred yards, then the calf stops me. I stand still a bit and carry on. | Two hundred yards, then I stand still.
  sleep: I sleep right through. My feet never hurt in bed. | No pain in bed.
  rash: No sores or ulcers, and no black toes. | No sores on my feet.
  colour-change: My right foot's a bit paler and colder than the left. | The right foot's a bit pale.
  temperature-intolerance: Only my right foot feels the cold. | Just one cold foot.
  back-pain: My back's never given me trouble. | No back trouble.
  numbness: No numbness or pins and needles. | Feeling's normal.
  weakness: No weakness, in the leg or anywhere. | My strength's fine.
  leg-swelling: Neither leg swells. | No swelling.
  joint-pain: My hips and knees are all right. | Joints are fine.
  muscle-aches: Only the calf aches. | Nowhere else.
  chest-pain: No chest pain. Never have had. | None.
  breathlessness: I'm not short of breath. The leg stops me first. | Breathing's all right.
  abdominal-pain: No stomach pain. | None.
  injury: I've not hurt it. | No injury.
  medical-history: They said my blood pressure and cholesterol were up, years ago. I never went back. | Blood pressure and cholesterol, untreated.
  blood-pressure: My blood pressure was up, years ago, and my cholesterol. I never went back. | It was high, as was the cholesterol.
  cholesterol: My cholesterol was high, years ago, and my blood pressure. I never took anything for either. | High cholesterol and blood pressure, never treated.
  diabetes: No diabetes that I know of. | I've not been told so.
  heart-history: No heart attacks or strokes. | Nothing with the heart.
  surgery: No operations. | None.
  previous-care: I've seen nobody. I didn't go for that tummy scan they offered at sixty-five. | I've not been for years.
  medication: I take nothing. | No tablets.
  adherence: I was given a prescription once. I didn't collect it. | I'm not one for tablets.
  allergies: No allergies. | None.
  family-history: My father died of a heart attack at sixty. | Dad's heart went at sixty.
  smoking: I smoke twenty a day, and have since I was sixteen. I might try stopping, if it mattered. | Twenty a day for fifty years.
  alcohol: Six pints a week. | A few pints.
  recreational-drugs: No drugs. | Never.
  occupation: Retired. I drove a crane at the docks. | I was a crane driver.
  exercise: I take the dog out twice a day. | Just the dog.
  animals: One dog, a terrier. | Only the dog.
  living-situation: I live alone, since the divorce. | On my own.
  support: I manage. My daughter looks in. | My daughter's nearby.
  diet: Fry-ups and pies, mainly. | Not much green.
  travel: I've not been away. | No travel.
  immunisation: I had the Covid ones. Not the flu. | Only some.
  driving: I drive a car. | Yes.
  sexual-history: Nobody, these five years. | No partner.
  rest-pain: My feet and legs never hurt in bed. | No pain in bed at all.
  foot-ulcers: I've no sores on my feet, and no black toes. | No sores anywhere.

findings:
  distance:
    label: Comes on at a fixed walking distance
    weight: 3
    topics: [calf-pain.exertional, calf-pain.aggravating, calf-pain.timing, exercise-tolerance]
    tells: [two hundred yards]
    why: Muscle outruns a fixed blood supply at the same workload each time.
    question: Does the pain come on when you walk?
    nudge: Find out what brings the ache on.
    direction: How predictable a pain is says much about its mechanism.
  relief:
    label: Goes within minutes of standing still
    weight: 3
    topics: [calf-pain.relieving, calf-pain.exertional, exercise-tolerance]
    tells: [stand still]
    why: Spinal stenosis needs sitting or bending forward. Ischaemic muscle needs only rest.
    question: What makes the pain better?
    nudge: Ask exactly what he does to make it go.
    direction: The manner of relief separates two look-alike causes.
  no-rest-pain:
    label: No pain at night
    weight: 2
    topics: [sleep, rest-pain]
    tells: [in bed]
    why: Foot pain at night would mean a threatened limb and urgent referral.
    question: How are you sleeping?
    nudge: Ask whether it disturbs his sleep.
    direction: What happens at night decides the urgency.
  no-ulcers:
    label: No ulcers or gangrene
    weight: 1
    topics: [rash, foot-ulcers]
    tells: [no sores]
    why: Tissue loss would also mean a threatened limb.
    question: Have you noticed any changes in your skin?
    nudge: Ask about the skin of his feet.
    direction: It shows whether the tissues are surviving.
  smoking:
    label: Fifty pack-years of smoking
    weight: 3
    topics: [smoking]
    tells: [twenty a day]
    why: Smoking is the strongest risk factor and the most useful thing to change.
    question: Do you smoke?
    nudge: Ask about tobacco.
    direction: One habit matters more than any other here.
  risks:
    label: Untreated hypertension and high cholesterol
    weight: 2
    topics: [medical-history, blood-pressure, cholesterol]
    tells: [cholesterol]
    why: They add to his risk of heart attack and stroke, which is greater than the risk to his leg.
    question: Do you have any medical conditions?
    nudge: Ask what past check-ups have found.
    direction: Taking no tablets is not the same as having no conditions.
  no-back:
    label: No back pain
    weight: 1
    topics: [back-pain]
    tells: [back's never, back trouble]
    why: It makes spinal stenosis less likely.
    question: Do you have any back pain?
    nudge: Ask about his spine.
    direction: Pain in a leg can start higher up.

examination:
  legs:
    finding: Both femoral pulses present, with a bruit on the right. Right popliteal and foot pulses absent, and left foot pulses weak. The right foot is cool and the shins hairless. No ulcer, gangrene or swelling.
    required: The pulses show the level of disease, and the skin its severity.
    nudge: Feel every pulse from the groin down, on both sides.
  cardiovascular:
    required: The same process affects the heart, and fibrillation would suggest emboli.
    nudge: Check his heart and its rhythm.
  abdominal: {finding: Soft and not tender. The aorta is not widened. No bruit.}
  general: {finding: Lean with tar-stained fingers and a corneal arcus. No pallor or clubbing.}
  skin: {finding: Shiny hairless shins and thick toenails. Heels and web spaces intact.}

values: {abpi-right: 0.62, abpi-left: 0.84, total-cholesterol: 6.7, hdl-cholesterol: 0.9, hba1c: 40, carboxyhaemoglobin: 6}

tests:
  abpi:
    essential: A ratio below 0.9 confirms the diagnosis.
    nudge: Compare the pressure at his ankles with that in his arms.
  lipids:
    essential: They give the baseline for a statin.
    nudge: Measure the fats in his blood.
  hba1c:
    essential: Undiagnosed diabetes would change his risk and his foot care.
    alternatives: [glucose]
    nudge: Screen him for diabetes.
  arterial-duplex:
    reasonable: It maps the disease if an intervention is being considered.
    report: An 8 cm occlusion of the right superficial femoral artery, with collaterals. A moderate stenosis on the left.
  ambulatory-bp:
    reasonable: It confirms hypertension.
    report: Daytime average 148/88.
  ultrasound-leg-veins:
    inappropriate: There is no swelling, and the pain is only on exercise.
  mri-spine:
    inappropriate: He has no back pain or neurological sign, and pulses are missing.
reasonableTests: [ultrasound-aorta, urine-acr, creatine-kinase, chest-xray, carotid-doppler, spirometry, b12-folate, d-dimer]

diagnosis:
  title: Peripheral arterial disease
  code: I73.9
  synonyms: [PAD, peripheral vascular disease, PVD, intermittent claudication, peripheral artery disease, vascular claudication, arterial claudication, chronic limb ischaemia, claudication]
  giveaways: [claudication, atherosclerosis]
  for:
    finding.distance: Pain at a fixed distance
    finding.smoking: Heavy smoking
    exam.legs: Absent pulses
    test.abpi: A ratio of 0.62

rivals:
  - title: Lumbar spinal stenosis
    for: {finding.distance: Leg pain on walking}
    against: {finding.relief: Eased without sitting, finding.no-back: No back pain}
  - title: Deep vein thrombosis
    for: {briefing: Pain in one leg}
    against: {answer.leg-swelling: No swelling, finding.relief: No pain at rest}
  - title: Osteoarthritis of the knee
    for: {finding.distance: Worse with activity}
    against: {exam.joints: Normal joints, exam.legs: Missing pulses}

management:
  actions:
    smoking:
      label: Help him to stop smoking
      weight: 3
      wordings: [stop smoking, smoking cessation, nicotine replacement, varenicline, quit smoking]
    exercise:
      label: Offer a supervised exercise programme
      weight: 3
      wordings: [supervised exercise, exercise programme, exercise therapy, walking programme, structured exercise]
    antiplatelet:
      label: Start clopidogrel
      weight: 3
      wordings: [clopidogrel, antiplatelet, aspirin, Plavix]
    statin:
      label: Start a high-intensity statin
      weight: 2
      wordings: [statin, atorvastatin, lipid lowering, rosuvastatin]
    pressure:
      label: Confirm and treat his hypertension
      weight: 1
      wordings: [blood pressure, amlodipine, antihypertensive, BP control]
    feet:
      label: Advise on foot care, and on when he needs a vascular surgeon
      weight: 1
      wordings: [foot care, rest pain, vascular referral, safety net, podiatry]
  harmful:
    compression:
      label: Applying strong compression
      penalty: 2
      why: It further reduces blood flow and can cause ulcers.
      wordings: [compression stockings, compression bandaging, TED stockings]
  modelPlan: Smoking cessation support with varenicline. A supervised exercise programme for three months. Clopidogrel 75 mg and atorvastatin 80 mg. Confirm and treat his blood pressure, and rebook aneurysm screening. Foot care advice. Vascular referral if he is still limited, and the same day for rest pain, an ulcer or a suddenly cold foot.

hints:
  thinking:
    - needs: []
      leadsTo: finding.distance
      text: He has no pain in your chair. Find out what has to happen for it to appear.
    - needs: [finding.distance]
      leadsTo: finding.relief
      text: Pain with effort comes from the supply to the muscle or from the spine. How it stops tells you which.
    - needs: [finding.distance, finding.relief]
      leadsTo: exam.legs
      text: Demand is outstripping supply. Trace the supply down the limb with your fingers.
  historyDone: The same effort always brings the same pain, and rest always ends it. Think of the equivalent in the chest.
  examinationDone: The blockage lies between the last pulse you could feel and the first you could not.
  investigationsDone: The ankle pressure should at least match the arm's. His risk factors matter for more than the leg.

teaching: Intermittent claudication is reproducible muscle pain on walking that stops within minutes of standing still. An ankle-brachial index below 0.9 confirms arterial disease. Most patients keep the leg but many die of a heart attack or stroke, so treat the risk factors and prescribe exercise. Rest pain or tissue loss needs urgent vascular referral.

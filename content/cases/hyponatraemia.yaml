format: 1
id: doreen-ivanova
title: Mum is not making sense
specialty: Care of the elderly
difficulty: 3
presentation: confusion
hintPool: 5

patient: {name: Doreen Ivanova, age: 81, sex: female, manner: anxious, speaker: {name: Martin Ivanov, relation: son}}
setting: Acute medical unit, 18:20
briefing: Brought in by her son, who has a carrier bag of her things. She is awake, plucks at the blanket and thinks that she is at the hairdresser's.
vitals: {heartRate: 78, bloodPressure: 132/74, respiratoryRate: 16, oxygenSaturation: 97, temperature: 36.4, gcs: 14}

topics:
  usual-self:
    name: What she is usually like
    examples: [What is she normally like?, What's her baseline?, What was she like before this?, How is she usually?]

symptoms:
  confusion:
    answer: Yes, she's really confused. She called me by my dad's name. | She's not making sense at all.
    onset: It began about five days ago. | Five days or so.
    onset-speed: It's built up day by day. | Gradually, over the week.
    trigger: I can't think. The only thing different is that the GP added a water tablet three weeks ago. | Nothing, unless it's the new water tablet.
    character: She's vague and rambling, and doesn't know what day it is. | She drifts off mid-sentence.
    severity: Today she didn't know her own kitchen. | It's bad. I've never seen her like it.
    timing: It varies a bit, and evenings are worse. She's never fully right. | It's there all day, up and down.
    progression: She's worse every day. | It's getting worse.
    aggravating: She's worse when she's tired. | Late in the day.
    relieving: Nothing brings her out of it. | Nothing helps.
    treatments-tried: I thought she must be dry, so I've been pushing jugs of water on her. | I've just given her jugs of water.
    previous-episodes: Never. She does the accounts for her church. | No, she's sharp enough to do the church accounts.
  nausea-vomiting:
    answer: She's been feeling queasy, but she hasn't actually been sick. | Queasy, with no vomiting.
    onset: For about ten days. | A week and a half.
    timing: Most of the day. | Fairly constant.
  headache:
    answer: She's complained of a dull head. | A dull head, she says.
    onset: About a week. | The past week.
    site: All over. | Not in one spot.
    severity: Mild, I think. | Not severe.
  muscle-aches:
    answer: She's been getting cramps in her legs. | Leg cramps.
    onset: For a week or two. | About ten days.
  calf-pain:
    answer: She gets cramps in both calves at night. They're not swollen. | Just cramps.
    onset: A week or two. | About ten days.
  balance:
    answer: She's tottery, and holds on to the furniture. She never used to. | She's gone tottery.
    onset: About a week. | This last week.
  fatigue:
    answer: She's washed out and has no energy. | She's very tired.
    onset: For two weeks. | A fortnight.
  appetite:
    answer: She's off her food. It's been tea and toast. | She's barely eating.
    onset: Ten days or so. | Over a week.
  memory:
    answer: She can't hold anything in her head this week. But she was doing the church accounts last month. | It's new. She does the church accounts.
    onset: Only these five days. | This week.
  concentration:
    answer: She can't keep her mind on anything. | She drifts.
    onset: This week. | About five days.

answers:
  complaint: Mum's not making any sense. I went round and she was talking nonsense. Is it a stroke? | She's confused, and I'm really worried.
  tell-more: I kept thinking she'd be better tomorrow. I should have brought her sooner, shouldn't I? | She's just slipping away from us.
  ideas: A stroke, or the start of dementia. Or a water infection, people say. | I thought a stroke.
  concerns: I'm scared she won't come back from this and will have to go into a home. | That it's permanent.
  expectations: Please find something you can fix. | I want to know what's caused it.
  impact: She left the gas on yesterday. She can't be by herself. | She can't manage at all.
  fluid-intake: She's having plenty. I've been making her get through jugs of water, three litres a day, plus her tea. Was that wrong? | Jugs of water, about three litres.
  thirst: She doesn't say she's thirsty. | Not especially.
  seizure: She hasn't had a fit or any twitching. | No fit, thank God.
  injury: She hasn't fallen or hit her head. I've asked the neighbour too. | She's not hit her head.
  weakness: She's feeble all over, but there's no droop and no weak side. | Nothing one-sided.
  speech: Her words are clear, they just don't add up. | It's not slurred.
  fever: She's had no fever. | No temperature.
  cough: She's not coughing. | No cough.
  breathlessness: She isn't short of breath. | Her breathing's fine.
  urinary: She's going a bit more, but it doesn't hurt or smell. | A little more often, that's all.
  urinary-frequency: She's going a little more often than she did. | A bit more.
  diarrhoea: She's had no diarrhoea. | Her bowels are normal.
  constipation: She isn't constipated. She went yesterday. | She's regular.
  leg-swelling: Her ankles aren't swollen. | No swelling.
  weight-change: Her weight's about the same. | She's always been tiny.
  dizziness: She hasn't said she's dizzy. | Not dizzy, I don't think.
  psychosis: She isn't seeing things, just muddled about where she is. | No hallucinations.
  sleep: She dozes by day and wanders at night. | It's all upside down.
  exercise-tolerance: She used to walk to church. Now she barely crosses the room. | Only a few steps.
  mood: She was low after Dad died, but she'd been much brighter since last year. | Her mood had been good.
  medical-history: She has high blood pressure, and had depression after Dad died. | Blood pressure and depression.
  blood-pressure: Her blood pressure's high. It was up at her last check, so they added a water tablet. | It's high, hence the new water tablet.
  mental-health-history: She had depression two years ago, and has been on sertraline since. | Depression, treated with sertraline.
  heart-history: She's had no heart trouble or stroke. | None.
  diabetes: She isn't diabetic. | No diabetes.
  cancer-history: She's never had cancer. | No.
  surgery: She's had both cataracts done. | Just her cataracts.
  medication: I've brought them. Amlodipine, sertraline for two years, and a new water tablet called indapamide. | Amlodipine, sertraline and the water tablet, indapamide.
  medication-changes: The GP started a water tablet, indapamide, three weeks ago. She was meant to have a blood test and didn't go. | A new water tablet, three weeks back.
  adherence: She takes everything, from a weekly box. I've checked and it's right. | She never misses.
  steroids: She's never been on steroids. | No steroids.
  blood-thinners: She's on no blood thinners. | None.
  previous-care: She saw the GP three weeks ago for a routine check. Her bloods were normal in the spring. | Just her routine check.
  allergies: She has no allergies. | None.
  family-history: Her sister had a stroke. No dementia. | Only her sister's stroke.
  smoking: She's never smoked. | Never.
  alcohol: She doesn't drink, apart from Christmas. | Hardly ever.
  recreational-drugs: She's never taken drugs. | Goodness, no.
  occupation: She's a retired bookkeeper. | She did bookkeeping.
  living-situation: She lives alone in a ground-floor flat. | On her own.
  support: She managed everything herself. I've been in daily this week. | She's normally independent.
  diet: She eats like a bird, and never adds salt. | Small, plain meals.
  caffeine: She has five or six cups of tea a day. | Lots of tea.
  obstetric-history: She had me and my sister, with no problems I know of. | Two children.
  sexual-history: She's been on her own since Dad. | She's widowed.
  driving: She doesn't drive. | She takes the bus.
  travel: She hasn't been away. | No travel.
  immunisation: She's had her jabs this year. | All up to date.
  bowel-habit: Her bowels are the same as always. | No change there.
  usual-self: Normally she's sharper than I am. She lives on her own and does the accounts for her church. | She's independent, and was doing the church accounts last month.

findings:
  thiazide:
    label: A newly started water tablet
    weight: 3
    topics: [medication, medication-changes, blood-pressure, confusion.trigger]
    tells: [water tablet]
    why: Thiazide-like diuretics stop the kidney diluting urine, typically within weeks and in small older women.
    question: Have any of her medicines changed recently?
    nudge: Ask whether anything has been started or stopped lately.
    direction: In an older person, a new symptom is a side effect until shown otherwise.
  ssri:
    label: Also takes sertraline
    weight: 2
    topics: [medication, mental-health-history]
    tells: [sertraline]
    why: SSRIs promote ADH release and add to the effect of a thiazide.
    question: What medicines does she take?
    nudge: Get the whole list of her tablets, old as well as new.
    direction: Two drugs can do together what neither did alone.
  water:
    label: Pressed to drink jugs of water
    weight: 2
    topics: [fluid-intake, confusion.treatments-tried]
    tells: [jugs]
    why: Water that she cannot excrete, with little food, has driven the sodium down further.
    question: How much fluid has she been drinking?
    nudge: Ask how much fluid she has been having.
    direction: Intake can be wrong in either direction.
  baseline:
    label: Cognitively normal until this week
    weight: 2
    topics: [memory, confusion.previous-episodes, usual-self]
    tells: [accounts]
    why: An acute change from a normal baseline is delirium, and has a cause.
    question: How was her memory before this?
    nudge: Find out how her memory was a month ago.
    direction: The speed of change separates delirium from dementia.
  nausea:
    label: Nausea without vomiting
    weight: 1
    topics: [nausea-vomiting]
    tells: [queasy]
    why: Nausea is an early sign of brain swelling; vomiting would mark it as severe.
    question: Has she felt sick or vomited?
    nudge: Ask about sickness.
    direction: Vague symptoms before the confusion may be part of it.
  cramps:
    label: Muscle cramps
    weight: 1
    topics: [muscle-aches, calf-pain]
    tells: [cramps]
    why: Cramps hint at an electrolyte disturbance.
    question: Has she had any muscle aches?
    nudge: Ask about her muscles.
    direction: A cause in the blood would affect more than her brain.
  no-seizure:
    label: No seizures
    weight: 1
    topics: [seizure]
    tells: [a fit, no fit]
    why: A seizure would call for immediate, repeated boluses of hypertonic saline.
    question: Has she had any seizures?
    nudge: Ask about convulsions.
    direction: The answer grades how urgently you must act.
  no-injury:
    label: No head injury
    weight: 1
    topics: [injury]
    tells: [hit her head]
    why: An unsteady, confused older person may have a subdural haematoma.
    question: Has she had any falls?
    nudge: Check for falls.
    direction: One structural cause can look just like this.

examination:
  general: {finding: "A small, thin woman of 47 kg, awake and restless. No pigmentation, jaundice or clubbing."}
  hydration:
    finding: Moist mucous membranes and normal skin turgor. JVP just visible. No oedema. Warm hands.
    required: Volume status is the first step in finding the cause and choosing treatment.
    nudge: Decide whether she is dry, overloaded or neither.
  cognition:
    finding: GCS 14 (E4 V4 M6). Disoriented in time and place. Cannot give the months backwards beyond November. Language intact.
    required: Inattention confirms delirium.
    nudge: Test her attention and orientation.
  limb-neurology:
    finding: Power is symmetrical. Reflexes are sluggish throughout. Plantars downgoing. No drift or flap.
    required: The absence of focal signs points to a metabolic cause.
    nudge: Look for any difference between the two sides.
  gait: {finding: "Slow and unsteady, needing one arm. No nystagmus or limb ataxia."}
  mental-state: {finding: Distractible and rambling. No hallucinations or depressive thoughts. No insight.}
  eyes: {finding: Lens implants in both eyes. Pupils reactive. Discs flat.}

values: {sodium: 117, potassium: 3.2, urea: 3.4, creatinine: 58, bicarbonate: 28, ph: 7.44, urine-osmolality: 410, urine-sodium: 56, urate: 150, cortisol: 520, stimulated-cortisol: 760}

tests:
  urea-electrolytes:
    essential: It makes the diagnosis and shows a low potassium too.
    nudge: Basic biochemistry belongs in every confusion screen.
  serum-osmolality:
    essential: It confirms that the plasma is truly hypotonic.
    nudge: Measure how concentrated her plasma is.
  urine-electrolytes:
    essential: Concentrated, salty urine shows that the kidney is responsible.
    nudge: See what her kidneys are doing with salt and water.
  capillary-glucose:
    essential: It excludes hypoglycaemia, and a high glucose as the cause of the low sodium.
    alternatives: [glucose, vbg]
    nudge: A finger-prick test comes first in anyone confused.
  delirium-screen:
    reasonable: It documents the delirium.
    report: 4AT score 8.
  cognitive-test:
    reasonable: It gives a baseline, to be repeated when she is well.
    report: Abbreviated mental test 3 out of 10.
  lumbar-puncture:
    inappropriate: She has no fever or meningism, and the bloods explain her state.
  eeg:
    inappropriate: It adds nothing once a metabolic cause is found.
    report: Generalised slowing, with no epileptiform activity.
  ct-staging:
    inappropriate: A search for cancer can wait to see whether stopping the drug cures her.
reasonableTests: [cortisol, short-synacthen, ct-head, chest-xray, b12-folate, urine-culture, bladder-scan, blood-cultures, lipids, urate]

diagnosis:
  title: Hyponatraemia
  code: E87.1
  synonyms: [thiazide-induced hyponatraemia, drug-induced hyponatraemia, diuretic-induced hyponatraemia, low sodium, hyponatraemic encephalopathy, severe hyponatraemia]
  giveaways: [SIADH, water intoxication]
  for:
    finding.thiazide: A new thiazide-like diuretic
    finding.ssri: An SSRI as well
    finding.water: A high water intake
    test.urea-electrolytes: Sodium 117

rivals:
  - title: Chronic subdural haematoma
    for: {answer.headache: Headache with confusion}
    against: {finding.no-injury: No head injury, exam.limb-neurology: No focal signs}
  - title: Urinary tract infection
    for: {answer.urinary-frequency: Passing urine more often}
    against: {answer.fever: No fever, test.crp: Normal CRP}
  - title: Alzheimer's disease
    for: {briefing: Disoriented at 81}
    against: {finding.baseline: Normal last month, exam.cognition: Marked inattention}

management:
  actions:
    stop-diuretic:
      label: Stop the indapamide for good
      weight: 3
      wordings: [stop indapamide, stop thiazide, stop diuretic, stop water tablet]
    correct:
      label: Give a single bolus of hypertonic saline under senior supervision
      weight: 2
      wordings: [hypertonic saline, 3% saline, 2.7% saline, hypertonic sodium chloride]
    limit:
      label: Check the sodium often and limit its rise to 8 to 10 mmol/L a day
      weight: 3
      wordings: [correct slowly, slow correction, monitor sodium, repeat sodium, recheck sodium, avoid rapid correction, osmotic demyelination, serial U&E]
    water:
      label: Stop the excess water
      weight: 2
      wordings: [fluid restriction, restrict fluids, fluid restrict, restrict water]
    ssri:
      label: Review the sertraline
      weight: 1
      wordings: [hold sertraline, review sertraline, hold SSRI, review SSRI, switch antidepressant]
    potassium:
      label: Replace potassium, counting it towards the correction
      weight: 1
      wordings: [replace potassium, potassium replacement, Sando-K, potassium chloride]
    admit:
      label: Admit to a monitored bed, with delirium care
      weight: 1
      wordings: [admit, HDU, neuro obs, delirium care]
  harmful:
    hypotonic:
      label: Giving more free water
      penalty: 2
      why: It lowers the sodium further and can provoke seizures.
      wordings: [encourage oral fluids, push fluids, hypotonic fluids, dextrose saline]
    fast:
      label: Normalising the sodium quickly
      penalty: 3
      why: A frail, hypokalaemic woman is at high risk of osmotic demyelination.
      wordings: [normalise sodium overnight, tolvaptan, normalise sodium today]
  modelPlan: Admit to a monitored bed with senior input. Stop indapamide and record the reaction. Hold sertraline. She is confused, so give one 150 ml bolus of hypertonic saline, then a fluid restriction of one litre. Recheck sodium at one hour and then four-hourly, allowing a rise of no more than 8 mmol/L in 24 hours, and watch for a sudden diuresis. Replace potassium. Delirium care and falls precautions.

hints:
  thinking:
    - {needs: [], leadsTo: finding.baseline, text: "Decide first whether this is new. Her son can tell you what she was capable of a month ago."}
    - {needs: [finding.baseline], leadsTo: finding.thiazide, text: "This is delirium, so something has changed. With no fever, look in the carrier bag."}
    - {needs: [finding.thiazide], leadsTo: test.urea-electrolytes, text: "That kind of tablet calls for a blood test soon after starting. Think what it is meant to check."}
    - {needs: [test.urea-electrolytes], leadsTo: exam.hydration, text: "To explain that result you need to know whether she is dry, wet or neither."}
  historyDone: A new tablet came first, then vague symptoms, then a great deal to drink, then confusion. Think what those do to the blood.
  examinationDone: Her whole brain is slowed, with nothing focal, and she is neither dry nor overloaded. That suggests chemistry.
  investigationsDone: Her plasma is dilute, yet her urine is not. The kidney is holding on to what it should let go.

teaching: Check the sodium in every confused patient, and ask what has been started. Thiazides cause hyponatraemia within weeks, especially alongside an SSRI. Symptoms set the urgency, and duration sets the speed limit. Once the drug is stopped the sodium can shoot up, so measure it often and keep the rise within 8 to 10 mmol/L a day.

format: 1
id: neil-farrugia
title: Confused since the weekend
specialty: Emergency medicine
difficulty: 3
presentation: confusion
hintPool: 5

patient: {name: Neil Farrugia, age: 51, sex: male, manner: guarded, speaker: {name: Carla Farrugia, relation: sister}}
setting: Emergency department, Tuesday, 12:40
briefing: Brought in by his sister, who answers for him and chooses her words carefully. He lies quietly and shows little interest in what is going on.
vitals: {heartRate: 98, bloodPressure: 112/70, respiratoryRate: 16, oxygenSaturation: 97, temperature: 36.0, gcs: 14}

topics:
  usual-self:
    name: What he is usually like
    examples: [What is he normally like?, What's his baseline?, What was he like before this?, How is he usually?]

symptoms:
  confusion:
    answer: He's confused, yes. He doesn't know what day it is. | He's not with it.
    onset: Since Saturday. Three days. | About three days.
    onset-speed: It came on over a day or two. | Not all at once.
    trigger: I wasn't there. He's not been looking after himself. | I couldn't say. He's let things slide.
    character: Blank, mostly. Not agitated. He just sits, and loses track. | Vague and flat.
    severity: He couldn't work his own kettle. | Bad enough to bring him here.
    timing: It's all the time. It doesn't wear off. | Constant.
    progression: Worse today than Sunday. | It's getting worse.
    aggravating: Nothing that I've seen. | I don't know of anything.
    relieving: Nothing. I thought he'd sleep it off, and he hasn't. | Sleep didn't fix it.
    treatments-tried: I gave him Lucozade and sweet tea yesterday. If anything he was worse after. | Only sugary drinks.
    previous-episodes: Not like this. | No. This is different.
  balance:
    answer: He staggers, with his feet wide apart. I had to hold him up. | He staggers badly.
    onset: Since Saturday or so. | About three days.
    timing: All the time, even first thing. | It's constant.
    severity: He can't cross a room without the wall. | He needs holding.
  double-vision:
    answer: He says there are two of everything. He keeps shutting one eye. | He's seeing two of things.
    onset: Since Sunday. | Two days.
    character: Side by side, he says. | Next to each other.
  vision:
    answer: He says he's seeing two of everything, and that it jumps about. | He sees two of things.
    onset: Since Sunday. | A couple of days.
  memory:
    answer: Nothing stays in. He told me he'd been at work yesterday, and he hasn't worked for a year. He believed it. | He forgets, and says he's been at work when he hasn't.
    onset: Just these few days. | Since the weekend.
  nausea-vomiting:
    answer: He's been throwing up most days for two weeks. | Throwing up, on and off.
    onset: About two weeks. | A fortnight.
    timing: Two or three times a day, mornings mainly. | Most mornings.
  appetite:
    answer: He's had no proper meal for weeks. The fridge was empty. | No proper meal in weeks.
    onset: Two months, at a guess. | A couple of months.
  weight-change:
    answer: He's lost a lot. Two stone, maybe. | About two stone down.
    onset: Over six months. | Since the summer.
  numbness:
    answer: He's said his feet tingle and burn. | Tingling feet.
    onset: A few months. | Some months now.
  fatigue:
    answer: He has no energy. | He just lies there.
    onset: Weeks. | A good while.
  concentration:
    answer: He can't follow a conversation. | He drifts off.
    onset: Since the weekend. | Three days.

answers:
  complaint: He's been confused since the weekend. I'd like him seen properly. | He's confused. That's why we're here.
  tell-more: He's had a difficult year. I don't want anyone making assumptions about him. | Things haven't been easy for him. I'll leave it there.
  ideas: A stroke, maybe. It's not what people will think. | I wondered about a stroke.
  concerns: That you'll take one look and put him in a corner to sleep. | That he won't be taken seriously.
  expectations: Treat him like anyone else. | I want him properly looked at.
  impact: He can't wash or dress himself. | He can't be left.
  alcohol: All right. He drinks a bottle of vodka a day, and has for years. A bit less lately. His last was a small one this morning. | About a bottle of vodka daily. He had some this morning.
  diet: He's had no proper meal for weeks. The odd biscuit or packet of crisps. | No proper meals at all.
  recent-food: He's had no proper meal in weeks. Half a biscuit yesterday. | No proper meal that I know of.
  fluid-intake: He's kept down some tea and Lucozade. Not much. | Not a lot.
  tremor: He's not got the shakes today. | No shakes at the moment.
  sweating: He isn't sweaty, and he's not got the shakes. | No sweats or shakes.
  psychosis: He isn't seeing or hearing things. | No hallucinations.
  seizure: He's not had a fit. | No fits, ever.
  injury: He hasn't banged his head that I know of. I've seen no marks. | He's not banged his head, as far as I know.
  headache: He's not complained of a headache. | No headache.
  fever: He's had no fever. He feels cold, if anything. | No temperature.
  neck-stiffness: His neck's not stiff. | It moves fine.
  haematemesis: There's been no blood in it. | No blood.
  vomit-content: It's just yellowish fluid. | Watery stuff.
  blood-in-stool: Nothing black that I've seen, and I cleaned the bathroom. | No blood.
  jaundice: He's not yellow. | No.
  bloating: His stomach's not swollen. | It's flat.
  abdominal-pain: He's not said his stomach hurts. | No pain there.
  weakness: There's no weak side, and his face is straight. | Nothing one-sided.
  speech: He's not slurring. He just doesn't say much. | His speech is clear.
  dizziness: He hasn't said the room spins. | Not dizzy as such.
  exercise-tolerance: He can't get across a room alone. | A few steps, with help.
  sleep: He dozes most of the time. | He sleeps a lot.
  mood: He's been low since the divorce. | Down, for a year.
  enjoyment: He's given up everything he liked. | He's no interest in anything.
  stress: He lost his marriage and his job in one year. | The divorce, and the job.
  self-harm: He's never talked of harming himself. I have asked. | No. I've checked for tablets too.
  medical-history: An inflamed stomach, two years ago. That's all that's on record. | Gastritis, once.
  mental-health-history: He's never had treatment for his mood. | Nothing diagnosed.
  diabetes: He's not diabetic. | No.
  surgery: No operations. | None.
  previous-care: He won't see the GP. | He's seen nobody.
  medication: He's on nothing. He was given some vitamins once and never took them. | No medicines.
  supplements: He doesn't take vitamins or anything else. | Nothing.
  adherence: He doesn't take what he's given. | He's not good with tablets.
  allergies: No allergies. | None.
  family-history: Our father had liver trouble. I'd rather not go into it. | Dad's liver.
  smoking: He smokes about twenty a day. | A packet a day.
  recreational-drugs: He doesn't take drugs. | No. Not that.
  occupation: He was a printer. He lost the job a year ago. | He's unemployed.
  living-situation: He lives alone, in a bedsit. | On his own.
  support: There's only me. I go at weekends. | Just me.
  driving: He doesn't drive any more. | He sold the car.
  travel: He's not been anywhere. | No travel.
  immunisation: I doubt he's had any jabs since school. | Nothing recent.
  sexual-history: There's been nobody since his wife, as far as I know. | No partner.
  usual-self: Last week he made sense and knew what day it was. He's a bright man. | His mind was all right until the weekend.
  mouth: The corners of his mouth are cracked, and he's said his tongue is sore. | A sore tongue, and splits at the corners.

findings:
  alcohol:
    label: A bottle of spirits a day
    weight: 3
    topics: [alcohol]
    tells: [vodka]
    why: Alcohol reduces the absorption, storage and use of thiamine.
    question: How much alcohol does he drink?
    nudge: Ask plainly and kindly about alcohol.
    direction: It belongs in every history of confusion, and relatives seldom raise it first.
  malnourished:
    label: Has hardly eaten for weeks
    weight: 3
    topics: [diet, appetite, recent-food]
    tells: [proper meal]
    why: The body's thiamine lasts only about three weeks.
    question: What has his diet been like?
    nudge: Ask what he has been eating.
    direction: How well someone has been nourished bears on several causes of confusion.
  diplopia:
    label: Double vision
    weight: 3
    topics: [double-vision, vision]
    tells: [two of]
    why: Eye movement disorder is the most specific part of the triad.
    question: Has he had any double vision?
    nudge: Ask about his eyesight.
    direction: Confusion with a brainstem symptom has a short list of causes.
  ataxia:
    label: Broad, staggering gait
    weight: 2
    topics: [balance]
    tells: [staggers]
    why: Gait ataxia is part of the triad, and is easily put down to drunkenness.
    question: Has he been unsteady on his feet?
    nudge: Ask how he has been walking.
    direction: It shows whether more than his thinking is affected.
  vomiting:
    label: Two weeks of vomiting
    weight: 1
    topics: [nausea-vomiting]
    tells: [throwing up]
    why: Vomiting often tips a marginal store into deficiency.
    question: Has he been vomiting?
    nudge: Ask whether he has been keeping things down.
    direction: Something may have tipped a long-standing problem over the edge.
  confabulation:
    label: Forgets, and believes things that did not happen
    weight: 1
    topics: [memory]
    tells: [been at work]
    why: It warns that permanent Korsakoff amnesia may follow.
    question: How has his memory been?
    nudge: Ask specifically about his memory.
    direction: The kind of mistakes he makes points to particular circuits.
  no-withdrawal:
    label: No tremor
    weight: 1
    topics: [tremor, sweating]
    tells: [shakes]
    why: Delirium tremens is agitated, sweaty and tremulous. He is quiet.
    question: Has he had a tremor?
    nudge: Ask whether his hands have been steady.
    direction: An overactive and an underactive delirium have different causes.
  no-injury:
    label: No known head injury
    weight: 1
    topics: [injury]
    tells: [banged his head]
    why: People who drink heavily are prone to subdural bleeding.
    question: Has he had any falls or injuries?
    nudge: Ask about falls.
    direction: A structural cause has to be considered alongside the others.

examination:
  general:
    finding: Thin, unkempt and apathetic, with wasted temples and a smooth red tongue. BMI 17. No jaundice, flap, sweating or sign of head injury.
  cranial-nerves:
    finding: Horizontal nystagmus to both sides, and upbeat nystagmus on looking up. Neither eye abducts fully, with double vision on side gaze. Pupils equal. Face symmetrical.
    required: Nystagmus with bilateral sixth nerve weakness is the most specific sign.
    nudge: Test his eye movements in every direction.
  gait:
    finding: Broad-based and unable to stand with his feet together. Heel-shin is clumsy, but finger-nose is accurate. Nystagmus on side gaze.
    required: Truncal ataxia is missed if he is left on the trolley.
    nudge: With help, stand him up and see him walk.
  cognition:
    finding: GCS 14 (E4 V4 M6). Disoriented in time and place, and inattentive. Recalls none of three words, and gives a fluent, false account of his morning.
    required: It confirms the altered mental state.
    nudge: Test his orientation and recall.
  limb-neurology: {finding: "Power symmetrical, with thin muscles. Ankle jerks absent and sensation reduced to mid-shin. Plantars downgoing. No tremor or flap."}
  eyes: {finding: "Acuity normal in each eye. Nystagmus, and limited abduction on both sides. Discs normal. Sclerae white."}
  abdominal: {finding: "Soft, with a smooth liver edge 3 cm below the ribs. No ascites or splenomegaly."}
  hydration: {finding: Dry tongue. Cool hands. Capillary refill 2 seconds.}
  mental-state: {finding: "Apathetic, with little speech. No agitation, hallucinations or suicidal thoughts. No insight."}
  ent: {finding: A smooth red tongue and cracks at the corners of the mouth. Ears and throat normal.}

values: {haemoglobin: 124, mcv: 106, platelets: 132, sodium: 134, potassium: 3.3, urea: 2.4, creatinine: 56, magnesium: 0.52, phosphate: 0.68, alt: 62, ast: 138, ggt: 410, albumin: 32, glucose: 4.6, lactate: 2.9, folate: 2.2, ethanol: 280, ketones: 0.9, vitamin-d: 24}

tests:
  capillary-glucose:
    essential: Hypoglycaemia is common in this group and must be excluded at once.
    alternatives: [glucose, vbg]
    nudge: Do the finger-prick test that every confused patient needs.
  magnesium:
    essential: Thiamine cannot work without magnesium.
    nudge: Check the mineral that is often low in the poorly nourished and is left off routine panels.
  urea-electrolytes:
    essential: Vomiting and starvation disturb sodium and potassium, and he is at risk on refeeding.
    nudge: Check his salts and kidneys.
  lft:
    essential: Liver failure is a rival cause, and guides the choice of sedative for withdrawal.
    nudge: See how his liver is coping.
  mri-head:
    reasonable: It can support the diagnosis, but treatment must not wait for it.
    report: Symmetrical high signal in the mammillary bodies, medial thalami and around the aqueduct.
    picture: none
  ct-head:
    reasonable: An unwitnessed fall is possible, so excluding a bleed is sensible.
    report: Mild generalised atrophy. No haemorrhage or infarct.
    picture: {atrophy: true}
  alcohol-audit:
    reasonable: It records the severity of dependence.
    report: AUDIT score 34, with his sister's help.
  ciwa:
    reasonable: Withdrawal is likely over the next day.
    report: Score 5, for disorientation and nausea. No tremor, sweating or agitation.
  delirium-screen:
    reasonable: It documents the delirium.
    report: 4AT score 8.
  cognitive-test:
    reasonable: It gives a baseline.
    report: Abbreviated mental test 3 out of 10, with no recall.
  ultrasound-abdomen:
    reasonable: It looks for cirrhosis and ascites.
    report: An enlarged, bright, smooth liver. No ascites. Normal spleen.
    picture: none
  hints-exam:
    reasonable: It shows whether nystagmus is central.
    report: Direction-changing and vertical nystagmus. No corrective saccade. A central pattern.
  eeg:
    inappropriate: It is non-specific and delays treatment.
    report: Mild generalised slowing.
  lumbar-puncture:
    inappropriate: He has no fever, headache or meningism, and a likelier cause can be treated now.
  blood-film:
    reasonable: It looks into the large red cells.
    report: Round macrocytes and a few target cells. No blasts or fragments.
  nerve-conduction:
    inappropriate: It would not change today's treatment.
    report: A length-dependent axonal neuropathy, mainly sensory.
  ct-abdomen-pelvis:
    inappropriate: His abdomen is soft, and ultrasound shows the liver well enough.
    report: An enlarged, fatty liver. No obstruction, mass or free fluid.
reasonableTests: [ammonia, ethanol-level, b12-folate, ggt, ast, chest-xray, blood-cultures, paracetamol-level, salicylate-level, urine-drug-screen, capillary-ketones, amylase, lipase, creatine-kinase, serum-osmolality]

diagnosis:
  title: Wernicke's encephalopathy
  code: E51.2
  synonyms: [Wernicke encephalopathy, Wernicke's, Wernicke-Korsakoff syndrome, thiamine deficiency, vitamin B1 deficiency]
  giveaways: [Wernicke, Korsakoff, thiamine, Pabrinex]
  for:
    finding.alcohol: Heavy drinking
    finding.malnourished: Weeks without food
    finding.ataxia: Gait ataxia
    exam.cranial-nerves: Nystagmus and ophthalmoplegia

rivals:
  - title: Alcohol withdrawal
    for: {finding.alcohol: Dependent and drinking less}
    against: {finding.no-withdrawal: No tremor or sweating, exam.cranial-nerves: Ophthalmoplegia}
  - title: Hepatic encephalopathy
    for: {test.lft: Abnormal liver tests}
    against: {exam.general: No jaundice or flap, finding.diplopia: Double vision}
  - title: Chronic subdural haematoma
    for: {finding.ataxia: Confused and unsteady}
    against: {finding.no-injury: No known injury, test.ct-head: No collection}

management:
  actions:
    thiamine:
      label: Give high-dose IV thiamine now, three times a day
      weight: 3
      wordings: [Pabrinex, IV thiamine, parenteral thiamine, intravenous thiamine, high-dose thiamine, thiamine, IV vitamin B]
    magnesium:
      label: Replace magnesium and other electrolytes
      weight: 2
      wordings: [magnesium, correct electrolytes, replace electrolytes, electrolyte replacement]
    withdrawal:
      label: Monitor for withdrawal and treat it
      weight: 2
      wordings: [CIWA, chlordiazepoxide, benzodiazepine, withdrawal protocol, lorazepam, diazepam]
    feed:
      label: Reintroduce food cautiously
      weight: 2
      wordings: [refeeding, dietitian, nutritional support, nutrition]
    liaison:
      label: Involve the alcohol care team
      weight: 1
      wordings: [alcohol liaison, alcohol team, addiction services, alcohol services, alcohol care team]
    admit:
      label: Admit, with a capacity assessment and falls precautions
      weight: 1
      wordings: [admit, admission, capacity, falls precautions]
  harmful:
    glucose:
      label: Loading him with glucose first
      penalty: 2
      why: He is not hypoglycaemic, and glucose uses up what little thiamine remains.
      wordings: [dextrose bolus, 50% dextrose, dextrose infusion first, glucose bolus]
    discharge:
      label: Sending him home to sober up
      penalty: 3
      why: Untreated, he may die or be left with permanent amnesia.
      wordings: [send home, discharge when sober, sleep it off]
  modelPlan: Admit and give high-dose IV thiamine now, three times daily for five days, ahead of any carbohydrate, then continue it by mouth. Replace magnesium, potassium and phosphate. CIWA scoring, with chlordiazepoxide if he withdraws. Dietitian review for cautious refeeding, with folic acid. Assess capacity, take falls precautions and involve the alcohol liaison team. Reassess his memory before he leaves.

hints:
  thinking:
    - {needs: [], leadsTo: finding.alcohol, text: "His sister is afraid that he will be judged. Think what she may be leaving out, and ask about it without blame."}
    - {needs: [finding.alcohol], leadsTo: finding.malnourished, text: "Do not stop at intoxication, which does not last three days. Ask what the drink has displaced."}
    - {needs: [finding.ataxia], leadsTo: exam.cranial-nerves, text: "He is confused and cannot walk straight. A third sign would complete a pattern, so watch his eyes move."}
  historyDone: His thinking, walking and sight all failed after weeks of almost no food. Consider what has run out.
  examinationDone: You have signs in the mind, the eyes and the gait. They come from midline structures with a high demand for energy.
  investigationsDone: Nothing in the bloods is bad enough to explain him. They show poor nutrition, and the treatment should not wait for proof.

teaching: Only about one patient in six has the full triad of confusion, eye signs and ataxia, so treat Wernicke's encephalopathy on any one of them in a malnourished or dependent person. Give thiamine intravenously, since oral doses are poorly absorbed, and correct magnesium. Give it before glucose where you can, but never delay treating true hypoglycaemia.

format: 1
id: terence-vidal
title: The weight is dropping off
specialty: Gastroenterology
difficulty: 2
presentation: weight-loss
hintPool: 4
patient: {name: Terence Vidal, age: 67, sex: male, manner: stoical}
setting: Outpatient clinic, 09:40
briefing: Referred to the rapid diagnostic clinic after a practice nurse weighed him. He has made a new hole in his belt.
vitals: {heartRate: 82, bloodPressure: 128/76, respiratoryRate: 15, oxygenSaturation: 97, temperature: 36.5}

topics:
  amount:
    name: Amount of weight lost
    examples: [How much weight have you lost?, How many kilos have you lost?, How much did you weigh before?]
  dieting:
    name: Whether the loss was meant
    examples: [Are you trying to lose weight?, Was the weight loss intentional?, Did you mean to lose weight?, Have you been dieting?]
  consistency:
    name: Solids or liquids
    examples: [Is it solids or liquids that stick?, Is it worse with solids or liquids?, Can you manage solid food?, Which foods get stuck?]

symptoms:
  weight-change:
    answer: I've lost some weight. I had it to lose, mind. | The weight's been coming off.
    onset: Over about three months. | Three months, give or take.
    onset-speed: Steadily. | Bit by bit.
    trigger: I've not been trying. I suppose I'm eating less. | I wasn't dieting.
    character: It's gone from all over. My collars are loose. | Everything hangs off me.
    severity: Two stone. I was fifteen and now I'm thirteen. | Two stone, the nurse says.
    timing: A couple of pounds every week. | Week on week.
    progression: It's speeding up, if anything. | Still going.
    aggravating: Nothing I can put my finger on. | Couldn't say.
    relieving: Nothing's stopped it. | Nothing so far.
    treatments-tried: The wife's been putting cream in everything. No difference. | Only extra cream.
    previous-episodes: Never. It's always gone the other way. | No, never.
  swallowing:
    answer: Food sticks on the way down, since you ask. | Things stick, yes.
    onset: About four months ago. | Four months.
    onset-speed: Gradually. | It crept on.
    site: Behind the bottom of the breastbone. Getting it out of my mouth is no trouble. | Low down in the chest.
    character: It began with meat and bread. Now it's even mash, so I live on soup. Drinks go down. | Solids stick. Soup and drinks go down.
    progression: Steadily worse. First meat, then bread, and now I'm down to soup. | From meat to mash, and now only soup.
    timing: Every meal now. It never has a good day. | Every time I eat.
    severity: I can only manage soup and drinks. | Just soup.
    aggravating: Anything solid. | Solid food.
    relieving: Washing it down, or bringing it back. | A drink of water, sometimes.
  heartburn:
    answer: I've had heartburn for twenty years. Funnily enough, it's eased off lately. | Twenty years of heartburn.
    onset: Since my forties. | About twenty years.
    treatments-tried: Gaviscon, by the bottle. I never saw anyone about it. | Only Gaviscon.
  nausea-vomiting:
    answer: I don't feel sick, but food comes back up, just as I chewed it. | Food comes back up, undigested.
    onset: The last month. | About a month.
    timing: A few minutes after eating, two or three times a week. | Soon after a meal.
  vomit-content:
    answer: What comes back up is just chewed food and slime. It's not sour. | Chewed food comes back up.
    onset: A month. | Four weeks or so.
  chest-pain:
    answer: Only a dull pressure when food sticks. Nothing when I walk. | Just when something sticks.
    onset: A couple of months. | Two months.
    exertional: Effort doesn't bring it on. | Never with effort.
  fatigue:
    answer: I tire quicker than I did. | A bit short of energy.
    onset: Two months. | A couple of months.
answers:
  complaint: The weight's dropping off me, apparently. The nurse didn't like it. | I've been losing weight.
  tell-more: I was quite pleased at first. I don't feel too bad. | There's not much to it.
  ideas: I put it down to smaller dinners. | Just eating less.
  concerns: I'm not daft. I know what it might be. It's the wife I worry for. | How the wife would cope.
  expectations: Tell me straight, whatever it is. | The truth.
  impact: I've stopped going out for Sunday lunch. | I don't eat in company now.
  appetite: I'm hungry enough. It's just that food sticks. | I want it, but it sticks.
  diet: Soup and custard, these days. Anything else sticks. | Soup, mostly. Solid food sticks.
  fluid-intake: Drinks go down all right. I have six or seven mugs a day. | I'm drinking normally.
  haematemesis: I've never brought up blood. | No blood.
  blood-in-stool: My motions aren't black or bloody. | Normal colour.
  bowel-habit: I go a bit less, eating less. Otherwise the same. | No real change.
  abdominal-pain: No belly pain. | None.
  voice-change: My voice is the same as ever, not hoarse. | Not hoarse.
  cough: No cough, and I don't splutter on drinks. | No coughing.
  breathlessness: My breathing's all right. | Not short of breath.
  jaundice: I've not gone yellow. | No jaundice.
  back-pain: No pain in my back or bones. | None.
  lumps: I've found no lumps. | None.
  night-sweats: No night sweats. | None.
  sweating: I'm not sweaty. | No.
  thirst: I'm not thirsty. | No more than usual.
  weakness: No weakness anywhere. | My arms and legs are fine.
  mood: I'm not low. | I keep going.
  exercise-tolerance: I can still walk two miles. | A couple of miles.
  medical-history: Only heartburn, for twenty years, and I never bothered a doctor with that. | Nothing but the heartburn.
  previous-care: Only the nurse. I've never had a camera down. | No tests.
  surgery: I've had no operations. | None.
  medication: I'm on nothing from the doctor. | No prescriptions.
  supplements: Gaviscon for heartburn, most days for twenty years. | Just Gaviscon for the heartburn.
  anti-inflammatories: I don't take ibuprofen or aspirin. | None.
  blood-thinners: No blood thinners. | None.
  allergies: No allergies. | None.
  family-history: My father died of his chest. Nothing else I know of. | Just my father's chest.
  smoking: I smoke fifteen roll-ups a day. Have done for fifty years. | Fifteen roll-ups a day.
  alcohol: Eight pints a week, or it was. | About eight pints a week.
  recreational-drugs: No drugs. | Never.
  occupation: I'm a retired bus mechanic. | I fixed buses.
  living-situation: I live with my wife. Her sight's poor, so I do the shopping. | With the wife. I look after her a bit.
  support: Our son's in the next town. I need no help myself. | There's our son.
  sexual-history: Just the wife. | Only her.
  travel: I've not been abroad in years. | No travel.
  immunisation: I get my jabs every autumn. | Up to date.
  driving: I drive. | Yes.
  amount: I've lost two stone. I was fifteen and now I'm thirteen. | Two stone, the nurse says.
  dieting: I've not been trying to lose it. | I wasn't dieting.
  consistency: Anything solid sticks. It began with meat and bread, and now I live on soup. Drinks go down. | Solid food sticks, so it's soup and drinks.
findings:
  dysphagia:
    label: Food sticks
    weight: 3
    topics: [swallowing, appetite, diet, chest-pain, consistency]
    tells: [sticks]
    why: Dysphagia at any age needs urgent endoscopy. Patients adapt their diet and do not mention it.
    question: Have you had any difficulty swallowing?
    nudge: Ask about the act of eating, from mouth to stomach.
    direction: Not wanting food differs from not being able to take it.
  progressive:
    label: Now manages only soft or liquid food
    weight: 3
    topics: [swallowing.progression, swallowing.character, swallowing.severity, diet, consistency]
    tells: [soup]
    why: Steady progression from solids towards liquids means a growing mechanical obstruction.
    question: What is your diet like now?
    nudge: Go through what he eats now, and whether that has changed.
    direction: The order in which foods were given up shows the mechanism.
  amount:
    label: Lost two stone
    weight: 2
    topics: [weight-change.severity, amount]
    tells: [two stone]
    why: Losing 13% of body weight suggests malignancy and needs nutritional support.
    question: How much weight have you lost?
    nudge: Put a figure on the loss.
    direction: The amount sets both suspicion and nutritional risk.
  reflux:
    label: Twenty years of reflux
    weight: 2
    topics: [heartburn, medical-history, supplements]
    tells: [heartburn]
    why: Chronic reflux leads through Barrett's metaplasia to adenocarcinoma.
    question: Do you get indigestion?
    nudge: Ask about long-standing digestive complaints.
    direction: Something that he has put up with for years may be the root.
  regurgitation:
    label: Regurgitates undigested food
    weight: 1
    topics: [nausea-vomiting, vomit-content]
    tells: [comes back up]
    why: Food that is not sour has never reached the stomach.
    question: Have you been sick at all?
    nudge: Ask about vomiting.
    direction: What returns shows how far it got.
  smoking:
    label: Lifelong smoker
    weight: 2
    topics: [smoking]
    tells: [roll-ups]
    why: Smoking raises the risk of both main types.
    question: Do you smoke?
    nudge: Cover tobacco.
    direction: It changes the odds in any weight loss.
  no-invasion:
    label: No hoarseness
    weight: 1
    topics: [voice-change]
    tells: [hoarse]
    why: It would suggest invasion of the recurrent laryngeal nerve.
    question: Has your voice changed?
    nudge: Ask about his voice.
    direction: A nerve in the chest can report on its neighbours.
examination:
  general:
    finding: Loose skin folds and temporal wasting, with slightly pale conjunctivae. Tar-stained fingers. No jaundice or clubbing.
    required: It gauges nutrition and fitness for treatment.
    nudge: Assess his nutrition and colour.
  abdominal:
    finding: Soft and not tender. No epigastric mass, enlarged liver or ascites.
    required: A hard liver or ascites would indicate spread.
    nudge: Feel the epigastrium and liver.
  lymph-nodes:
    finding: No enlarged nodes, including in the left supraclavicular fossa.
    required: A supraclavicular node would mean metastatic disease.
    nudge: Feel above the collarbones.
values: {haemoglobin: 112, mcv: 78, ferritin: 17, platelets: 432, albumin: 34, crp: 12}
tests:
  upper-gi-endoscopy:
    essential: It shows the lesion and gives tissue.
    nudge: Look directly at the upper gut, with biopsies.
    report: An ulcerated, friable mass narrows the lumen from 35 to 39 cm, arising in a segment of columnar lining. The scope just passes. Biopsies show adenocarcinoma.
  fbc:
    essential: Occult bleeding causes iron deficiency.
    nudge: Check his blood count.
  ct-staging: {reasonable: It is the first staging test., report: Thickening of the lower oesophagus over 4 cm with two enlarged local nodes. No liver or lung metastases.}
  ct-chest: {reasonable: It shows the lesion and the lungs., report: Irregular thickening of the lower oesophagus with fluid above it. Lungs clear., picture: none}
  ct-abdomen-pelvis: {reasonable: It looks for spread., report: A thickened lower oesophagus. Liver and pancreas normal.}
  pet-ct: {reasonable: It follows CT when cure is possible., report: Intense uptake in the lower oesophagus and two adjacent nodes only.}
  barium-swallow: {reasonable: It shows a narrowing but gives no tissue., report: An irregular 4 cm stricture with shouldered edges in the lower third.}
  blood-film: {reasonable: He is anaemic., report: Mildly small and pale red cells.}
  oesophageal-ph: {inappropriate: Physiology tests have no place until a tumour is excluded., report: The probe will not pass the lower oesophagus.}
  colonoscopy: {reasonable: "Iron deficiency at 67 can call for it, though his symptoms point to the upper gut."}
reasonableTests: [ferritin, iron-studies, b12-folate, chest-xray, coeliac-serology, fit, group-and-save, spirometry, ultrasound-abdomen, h-pylori-test, cea, ca-19-9, psa, protein-electrophoresis]
diagnosis:
  title: Oesophageal cancer
  code: C15
  synonyms: [oesophageal carcinoma, oesophageal adenocarcinoma, cancer of the oesophagus, oesophageal malignancy, oesophageal tumour, gullet cancer, gastro-oesophageal junction cancer, oesophageal ca]
  giveaways: [cancer, carcinoma, Barrett's]
  for:
    finding.progressive: Progressive dysphagia
    finding.amount: Marked weight loss
    finding.reflux: Long-standing reflux
    test.upper-gi-endoscopy: An ulcerated mass
rivals:
  - title: Peptic stricture
    for: {finding.reflux: Dysphagia after years of reflux}
    against: {finding.amount: Rapid weight loss, test.upper-gi-endoscopy: A friable mass}
  - title: Achalasia
    for: {finding.regurgitation: Regurgitation}
    against: {finding.progressive: Solids before liquids over a few months}
  - title: Lung cancer
    for: {finding.smoking: Weight loss in a smoker}
    against: {answer.cough: No cough, test.chest-xray: Clear lungs}
management:
  actions:
    scope: {label: Arrange urgent endoscopy with biopsy, weight: 3, wordings: [endoscopy, OGD, gastroscopy, biopsy, two week wait, 2WW]}
    stage: {label: Stage with CT and then PET-CT, weight: 3, wordings: [staging CT, CT CAP, PET, staging, endoscopic ultrasound]}
    mdt: {label: Refer to the upper gastrointestinal cancer team, weight: 2, wordings: [MDT, multidisciplinary, upper GI team, oncology]}
    nutrition: {label: Start nutritional support, weight: 2, wordings: [dietitian, nutritional support, supplement drinks, Fortisip, feeding tube, jejunostomy]}
    treatment: {label: Outline chemotherapy and surgery or else a stent, weight: 2, wordings: [oesophagectomy, chemotherapy, chemoradiotherapy, stent, resection]}
    news: {label: Tell him honestly with a specialist nurse present, weight: 1, wordings: [specialist nurse, breaking bad news, Macmillan, CNS, explain diagnosis]}
    smoking: {label: Help him to stop smoking, weight: 1, wordings: [smoking cessation, stop smoking, nicotine replacement, quit smoking]}
  harmful:
    delay: {label: Putting off investigation, penalty: 3, why: It delays diagnosis while the tumour is still operable., wordings: [routine endoscopy, routine referral, watch and wait]}
  modelPlan: Urgent endoscopy with biopsy. Explain the diagnosis honestly with the specialist nurse, and ask about help for his wife. Staging CT, then PET-CT, and upper GI MDT. If operable, chemotherapy and oesophagectomy, and otherwise a stent. Dietitian now for supplement drinks, with a feeding tube if needed. Smoking cessation. Return at once if he cannot swallow fluids.
hints:
  thinking:
    - {needs: [], leadsTo: finding.dysphagia, text: "Weight falls when less goes in, less is absorbed or more is burned. Start with whether food goes down."}
    - {needs: [finding.dysphagia], leadsTo: finding.progressive, text: A narrowing stops solids first and a motor problem stops everything. Ask what he can still take.}
    - {needs: [finding.progressive], leadsTo: test.upper-gi-endoscopy, text: Something is closing the tube over months. It needs to be seen and sampled.}
  historyDone: Decades of acid, then a narrowing that has tightened month by month, with a large loss of weight.
  examinationDone: There is wasting but no sign of spread. The organ concerned cannot be felt.
  investigationsDone: The lesion has grown from a changed lining, and has been bleeding quietly.
teaching: Ask everyone who is losing weight about swallowing, because people change their diet and say nothing. Progressive dysphagia for solids is oesophageal cancer until endoscopy shows otherwise. Adenocarcinoma follows reflux and obesity, and squamous cancer follows smoking and alcohol. Nutrition needs attention from the first visit.

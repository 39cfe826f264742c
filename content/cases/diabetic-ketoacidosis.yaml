format: 1
id: lily-okonkwo
title: Can't stop being sick
specialty: Emergency medicine
difficulty: 2
presentation: vomiting
hintPool: 4
patient: {name: Lily Okonkwo, age: 18, sex: female, manner: anxious}
setting: Emergency department, 21:40
briefing: Brought in by her mother with what they take to be a stomach bug. She is curled on the trolley, holding a bowl.
vitals: {heartRate: 122, bloodPressure: 102/62, respiratoryRate: 30, oxygenSaturation: 99, temperature: 36.8}
symptoms:
  nausea-vomiting:
    answer: I keep being sick and I can't stop. Please can you make it stop? | I've been vomiting over and over.
    onset: Since last night, about midnight. | Nearly a whole day.
    onset-speed: I felt queasy all yesterday and then it started. | It built up over a day.
    trigger: I don't know! I didn't eat anything weird. | Nothing I can think of.
    character: It was food at first, and now it's just water and yellow stuff. | Watery now.
    severity: Nothing stays down, not even sips. | I can't keep anything down.
    timing: About every hour. Ten or twelve times. | Ten times at least.
    progression: It's getting worse. I feel so much worse than this morning. | Worse and worse.
    aggravating: Drinking anything. | Whenever I drink.
    relieving: Nothing helps. | Nothing at all.
    meal-related: Anything I take comes straight back. | I can't eat at all.
    treatments-tried: Mum gave me Lucozade, but it came back up. | Just Lucozade.
    previous-episodes: No, never like this. | Never.
  thirst:
    answer: I'm so thirsty. I have been for weeks, I even drink from the tap at night. | Desperately thirsty, for weeks.
    onset: About three weeks. | Three weeks or so.
    progression: It's got worse and worse. | Worse every day.
    severity: I could never drink enough. | Unbearable.
  urinary-frequency:
    answer: I've been weeing loads for weeks, four times a night. A bit less today. | Weeing loads, even at night.
    onset: About three weeks. | Three weeks.
  urinary:
    answer: I've been weeing loads for weeks. It doesn't sting. | Just weeing loads.
    onset: Three weeks or so. | About three weeks.
  weight-change:
    answer: I've lost about six kilos, and I was eating loads. Is that bad? | Six kilos, without trying.
    onset: In about a month. | The last month.
  abdominal-pain:
    answer: My tummy aches all over. It's not in one place. | It aches all over.
    onset: This morning, after the sickness started. | Since this morning.
    site: All over. It hasn't moved anywhere. | Everywhere.
    character: A dull, crampy ache. | Dull and crampy.
    severity: Five out of ten. | About five.
  breathlessness:
    answer: I keep taking huge breaths and I can't slow them down. Is it panic? | I can't stop taking huge breaths.
    onset: Since this afternoon. | A few hours.
    exertional: It's there even lying still. | Even at rest.
  fatigue:
    answer: I'm so tired I can hardly stand. | Completely exhausted.
    onset: Two or three weeks, and much worse today. | A few weeks.
  vision:
    answer: The board's been blurry at college. | A bit blurry.
    onset: Two weeks. | A fortnight.
  dizziness:
    answer: I go light-headed when I stand. | Dizzy on standing.
    onset: Today. | Since this morning.
  genital-symptoms:
    answer: I've had thrush. I was too embarrassed to say. | Itchy, like thrush.
    onset: About ten days. | A week or two.
  itch:
    answer: Only down below, with thrush. | Just the thrush.
    onset: Ten days. | A week or so.
  appetite:
    answer: I was starving all the time until yesterday. Now I can't look at food. | Really hungry before, nothing now.
    onset: It went yesterday. | Since yesterday.
  muscle-aches:
    answer: I keep getting cramp in my legs. | Leg cramps.
    onset: A few days. | This week.
  headache:
    answer: I've a slight headache. | Just a dull one.
    onset: Today. | Since this morning.
  palpitations:
    answer: My heart's going really fast. Is that bad? | It's pounding, but it's regular.
    onset: Since this afternoon. | Just today.
  calf-pain:
    answer: I keep getting cramp in both calves. They're not swollen. | Only cramp.
    onset: A few days. | This week.
answers:
  complaint: I can't stop being sick. I feel awful. | I keep vomiting.
  tell-more: I thought it was a bug, but I've never felt this ill. I'm scared. | Something's really wrong, I can tell.
  ideas: A sickness bug? Or my appendix? | Food poisoning, maybe.
  concerns: Am I going to need an operation? Am I going to die? | That it's something really serious.
  expectations: Please just stop the sickness. | To feel better.
  impact: I couldn't get out of bed today. | I can't do anything.
  diarrhoea: No, I've had no diarrhoea at all. | No diarrhoea.
  bowel-habit: I went normally yesterday. No diarrhoea. | Normal, with no diarrhoea.
  vomit-content: It's just watery and yellow. | Water and yellow stuff.
  haematemesis: There's no blood in it. | No blood.
  fever: I've not had a temperature. | No fever.
  cough: I've no cough. | No.
  dysuria: It doesn't sting to wee. | No burning.
  urine-flow: It comes out fine. There's been less since this afternoon. | A bit less today.
  chest-pain: My chest doesn't hurt. | No chest pain.
  confusion: I'm tired, but I know where I am. | I'm not confused.
  neck-stiffness: My neck's fine. | Not stiff.
  sleep: I keep having to get up in the night. | Really broken.
  fluid-intake: Nothing's stayed down today. Before that I was so thirsty I drank five litres a day. | Nothing today. Litres before, I was so thirsty.
  eating-behaviour: I've not been dieting, and I don't make myself sick. | No, I promise.
  self-harm: No. I haven't taken anything or tried to hurt myself. | Nothing like that.
  sick-contacts: Nobody else is ill, and we all ate the same. | No one else has it.
  recent-food: Just Mum's jollof last night. Everyone had it. | The same as my family.
  recent-illness: I had a cold about a month ago. | Only a cold, weeks back.
  medical-history: I've never had anything wrong with me. | No conditions.
  diabetes: No, I'm not diabetic. I've never been tested. | Not that I know of.
  surgery: I've had no operations. | None.
  medication: I don't take any medicines. | Nothing.
  supplements: I used a cream from the chemist. No painkillers or anything. | Only a cream.
  allergies: I've no allergies. | None.
  family-history: Mum's got an underactive thyroid, and my cousin's coeliac. | Mum's thyroid, and a coeliac cousin.
  last-period: My last period was ten days ago. | Ten days ago, on time.
  periods: My periods are regular. | Normal.
  pregnancy: I can't be pregnant. I've never had sex. | No, definitely not.
  contraception: I'm not on any contraception. | None.
  obstetric-history: I've never been pregnant. | Never.
  sexual-history: I've never had sex. | I'm not sexually active.
  smoking: I don't smoke or vape. | Never.
  alcohol: I've had no alcohol for weeks. I hardly drink. | Only at parties.
  recreational-drugs: I've never taken drugs. | No, never.
  diet: I eat normal food, and lately lots of it. | Everything.
  occupation: I'm at college, doing A levels. | I'm a student.
  living-situation: I live with Mum and my two brothers. | At home.
  support: Mum's here, she's just outside. | My mum.
  travel: I've not been abroad. | No travel.
  immunisation: I've had all my jabs. | Up to date.
  driving: I'm having driving lessons. | Only a provisional licence.
findings:
  thirst:
    label: Weeks of intense thirst
    weight: 3
    topics: [thirst, fluid-intake]
    tells: [thirsty]
    why: Thirst that came before the vomiting cannot be a result of it.
    question: Have you been more thirsty than usual?
    nudge: Ask about her drinking of fluids, before today as well.
    direction: The illness may be older than the vomiting.
  polyuria:
    label: Passing a great deal of urine for weeks
    weight: 3
    topics: [urinary-frequency, urinary]
    tells: [weeing loads]
    why: A dehydrated person who still passes plenty has an osmotic diuresis.
    question: Have you been passing urine more often?
    nudge: Ask about her urine output over recent weeks.
    direction: Vomiting alone should make it fall.
  weight:
    label: Rapid weight loss despite eating
    weight: 3
    topics: [weight-change]
    tells: [six kilos]
    why: Without insulin she burns fat and muscle, and loses calories in the urine.
    question: Has your weight changed?
    nudge: Check her weight over the past month.
    direction: A one-day bug has no back story.
  breathing:
    label: Deep, driven breathing
    weight: 2
    topics: [breathlessness]
    tells: [huge breaths]
    why: Kussmaul breathing compensates for acidosis, and is often mistaken for panic.
    question: How does your breathing feel?
    nudge: Look at her respiratory rate, and ask about it.
    direction: Lungs can work hard for reasons outside the chest.
  pain:
    label: Diffuse abdominal pain
    weight: 1
    topics: [abdominal-pain]
    tells: [aches all over]
    why: Ketosis causes pain that can mimic a surgical abdomen.
    question: Do you have any tummy pain?
    nudge: Ask about pain in the abdomen.
    direction: Whether it localises helps to sort medical from surgical.
  no-diarrhoea:
    label: No diarrhoea
    weight: 2
    topics: [diarrhoea, bowel-habit]
    tells: [no diarrhoea]
    why: Vomiting alone should not be called gastroenteritis.
    question: Have you had any diarrhoea?
    nudge: Ask about her bowels.
    direction: The family's explanation predicts another symptom.
  thrush:
    label: Recent thrush
    weight: 1
    topics: [genital-symptoms, itch]
    tells: [thrush]
    why: Glycosuria feeds Candida.
    question: Have you had any itching or discharge down below?
    nudge: Ask privately about genital symptoms.
    direction: A minor infection can reflect a change in the body's chemistry.
  autoimmune:
    label: Autoimmune disease in the family
    weight: 1
    topics: [family-history]
    tells: [coeliac]
    why: Thyroid disease, coeliac disease and type 1 diabetes share their genes.
    question: Do any illnesses run in your family?
    nudge: Ask about illnesses in her relatives.
    direction: Related conditions cluster.
examination:
  general:
    finding: Thin and ill, with deep, sighing respiration. Her breath smells of pear drops. No pigmentation, rash or jaundice.
    required: The breathing and the smell suggest the diagnosis from the bedside.
    nudge: Stand close and watch her for a moment.
  hydration:
    finding: Parched tongue, sunken eyes and reduced turgor. Cool hands, with capillary refill of 3 seconds.
    required: She is several litres short, and fluid is the first treatment.
    nudge: Assess how dry she is.
  abdominal:
    finding: Mild tenderness throughout, with no guarding, rebound or focal signs. Quiet bowel sounds.
    required: A surgical cause can mimic or provoke this.
    nudge: Feel her abdomen for focal signs.
  respiratory: {finding: Deep and rapid breaths. The chest is resonant and clear.}
  cardiovascular: {finding: Pulse 122 and regular but thready. JVP not visible. Heart sounds normal.}
  genital: {finding: With a chaperone. A red vulva with curdy white discharge.}
  pelvic: {finding: "With a chaperone. She has never had sex, so only the vulva is inspected. It is red, with a curdy white discharge."}
values: {glucose: 29.4, ketones: 6.1, ph: 7.14, pco2: 2.5, sodium: 131, potassium: 5.2, chloride: 97, urea: 10.4, creatinine: 108, lactate: 2.1, white-cells: 15.2, crp: 4, hba1c: 118, haemoglobin: 152, amylase: 128, triglycerides: 4.2}
tests:
  capillary-glucose:
    essential: It takes seconds and changes everything.
    alternatives: [glucose, vbg, abg]
    nudge: Every ill, vomiting patient needs one finger-prick test at once.
  capillary-ketones:
    essential: A level above 3 mmol/L is one of the three criteria, and tracks recovery.
    alternatives: [urinalysis]
    nudge: Test for the acids made when the body burns fat.
  vbg:
    essential: It gives the pH, bicarbonate and potassium in minutes.
    alternatives: [abg]
    nudge: A blood gas would explain her respiratory rate.
  urea-electrolytes:
    essential: Potassium decides what goes into the fluid.
    nudge: Check her potassium and kidney function.
  diabetes-antibodies: {reasonable: They can confirm the type later., report: GAD and IA-2 antibodies strongly positive. C-peptide low.}
  lying-standing-bp: {reasonable: It confirms volume loss but should not delay fluids., report: Lying 102/62. Standing 84/54 with light-headedness.}
  high-vaginal-swab: {reasonable: She has symptoms of thrush., report: Candida albicans grown.}
  ct-abdomen-pelvis: {inappropriate: The pain is metabolic and should settle with treatment.}
  ctpa: {inappropriate: Her fast breathing is compensation and her saturation is normal.}
reasonableTests: [anion-gap, serum-osmolality, blood-cultures, urine-culture, chest-xray, amylase, lipase, coeliac-serology, salicylate-level, paracetamol-level, cortisol, serum-hcg, ultrasound-abdomen, ethanol-level, urine-drug-screen, lipids, thyroid-antibodies, respiratory-virus-swab]
diagnosis:
  title: Diabetic ketoacidosis
  code: E10.1
  synonyms: [DKA, ketoacidosis, diabetic keto-acidosis, type 1 diabetes with ketoacidosis]
  giveaways: [diabetes, diabetic, insulin]
  for:
    finding.thirst: Weeks of thirst
    finding.weight: Weight loss
    test.capillary-ketones: Ketones of 6.1 mmol/L
    test.vbg: Acidosis with high glucose
rivals:
  - title: Gastroenteritis
    for: {briefing: Acute vomiting}
    against: {finding.no-diarrhoea: No diarrhoea, finding.weight: A month of weight loss}
  - title: Acute appendicitis
    for: {finding.pain: Pain and vomiting at 18}
    against: {exam.abdominal: No focal signs, test.crp: Normal CRP}
  - title: Addison's disease
    for: {finding.weight: Weight loss and vomiting}
    against: {test.capillary-glucose: Very high glucose, exam.general: No pigmentation}
  - title: Starvation ketoacidosis
    for: {test.capillary-ketones: Ketones after a day of vomiting}
    against: {test.capillary-glucose: Very high glucose, finding.thirst: Thirst came first}
management:
  actions:
    fluids: {label: Start 0.9% saline at once, weight: 2, wordings: [IV fluids, saline, sodium chloride, fluid resuscitation, crystalloid]}
    insulin: {label: Start a fixed-rate insulin infusion, weight: 3, wordings: [fixed rate insulin, insulin infusion, FRIII, IV insulin, Actrapid infusion]}
    potassium: {label: Replace potassium, weight: 3, wordings: [potassium replacement, KCl, potassium chloride, add potassium, replace potassium]}
    glucose: {label: Add 10% glucose once the level is below 14 mmol/L, weight: 2, wordings: [10% glucose, dextrose, add glucose, glucose infusion]}
    monitor: {label: Check glucose and ketones hourly and repeat the gas, weight: 1, wordings: [hourly ketones, monitor ketones, hourly glucose, repeat VBG, repeat gas]}
    basal: {label: Start long-acting insulin, weight: 1, wordings: [long-acting insulin, basal insulin, glargine, Lantus, basal bolus]}
    team: {label: Involve a senior and the diabetes team, weight: 1, wordings: [diabetes team, diabetes nurse, endocrinology, HDU, critical care, senior review]}
    clots: {label: Give thromboprophylaxis, weight: 1, wordings: [LMWH, VTE prophylaxis, enoxaparin, thromboprophylaxis]}
  harmful:
    bicarbonate: {label: Giving bicarbonate, penalty: 2, why: It lowers potassium and may worsen cerebral acidosis., wordings: [sodium bicarbonate, IV bicarbonate, bicarbonate infusion]}
    oral: {label: Treating with tablets or sending her home, penalty: 3, why: She will die without insulin., wordings: [metformin, gliclazide, send home]}
  modelPlan: Senior review and a high-dependency bed. One litre of 0.9% saline over an hour, then further bags with potassium chloride 40 mmol/L while potassium is 3.5 to 5.5. Fixed rate insulin at 0.1 units/kg/hour, and start basal insulin. Add 10% glucose below 14 mmol/L, and consider halving the insulin rate. Hourly ketones and glucose, repeat VBG at one and two hours, and watch her conscious level. LMWH. Diabetes team within 24 hours.
hints:
  thinking:
    - {needs: [], leadsTo: finding.no-diarrhoea, text: A stomach bug usually affects both ends. Check before you accept the label.}
    - {needs: [finding.no-diarrhoea], leadsTo: finding.thirst, text: Vomiting alone often has a cause outside the gut. Ask how much she wanted to drink before it began.}
    - {needs: [finding.breathing], leadsTo: test.vbg, text: Deep breathing with normal oxygen means that she is blowing off acid. Measure it.}
  historyDone: For weeks she has been losing water and fuel. Ask what would now add vomiting, pain and deep breathing to that.
  examinationDone: The smell and the breathing have one source, and the abdomen is a bystander.
  investigationsDone: Three numbers define this. The potassium looks ample, but think what treatment will do to it.
teaching: Check glucose in everyone who is vomiting, since ketoacidosis is often the first sign of type 1 diabetes. It is defined by glucose above 11 mmol/L, ketones above 3 mmol/L and a pH below 7.3 or bicarbonate below 15 mmol/L. Give fluid first, then fixed-rate insulin, with potassium. Keep the insulin going until the ketones clear, adding glucose to make that safe.

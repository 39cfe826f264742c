format: 1
id: colin-nakamura
title: Bad stomach pain
specialty: Surgery
difficulty: 2
presentation: abdominal-pain
hintPool: 4

patient: {name: Colin Nakamura, age: 52, sex: male, manner: in-pain}
setting: Emergency department, 13:10
briefing: Came by taxi with abdominal pain that began in the night. He is grey and sweaty, and answers in short bursts.
vitals: {heartRate: 114, bloodPressure: 112/70, respiratoryRate: 22, oxygenSaturation: 95, temperature: 37.7}

topics:
  withdrawal:
    name: Going without a drink
    examples: [Have you ever had withdrawal symptoms?, What happens if you go without a drink?, Do you get the shakes when you stop drinking?]

symptoms:
  abdominal-pain:
    answer: My stomach. Worst pain I've ever had. | It's my stomach. It's unbearable.
    onset: Two this morning. It woke me. | About eleven hours ago.
    onset-speed: Quickly. Full strength in half an hour. Not in one instant. | Over about thirty minutes.
    trigger: I was asleep. It'd been a heavy weekend, a lot of whisky. | It came after a weekend on the whisky.
    site: High up, in the middle. Below the breastbone. | Below the breastbone.
    radiation: Straight through to my back. Like a skewer. | Through to my back.
    character: Deep. Boring into me. Not tearing. | A deep, drilling pain.
    severity: Nine out of ten. | Nine.
    timing: Constant. No gaps. | It never stops.
    progression: No better. Worse, if anything. | Slowly worse.
    aggravating: Lying flat. Even a sip of water. | Lying down, or drinking.
    relieving: Leaning forward, hugging my knees. Helps a bit. | Leaning forward.
    positional: Worse flat. Leaning forward takes the edge off. | Better leaning forward.
    meal-related: Tried toast. Made it much worse. | Eating makes it worse.
    pleuritic: Deep breaths pull on it. | A bit, if I breathe deep.
    exertional: Nothing to do with effort. I was in bed. | It's there at rest.
    treatments-tried: Antacids. Paracetamol. Neither stayed in. | Nothing's worked.
    previous-episodes: Something milder last New Year. Two days, then it went. Never saw anyone. | Once, milder, a year ago.
  nausea-vomiting:
    answer: Been sick eight or nine times. Still retching. It doesn't ease the pain. | Over and over. I'm still retching.
    onset: Just after the pain began. | About half two.
    timing: Every hour or so. | Roughly hourly.
  back-pain:
    answer: The pain goes through to my back. Right in the middle. | It bores through to my back.
    onset: Same time as my stomach. | Since two.
  sweating:
    answer: I'm sweating with the pain. | Clammy, yes.
    onset: Since it started. | Since the night.
  bloating:
    answer: My belly feels a bit swollen. | A bit blown up.
    onset: This morning. | A few hours.
  thirst:
    answer: I'm parched. | So thirsty.
    onset: All morning. | Since dawn.
  urine-flow:
    answer: Only peed once today. Not much. | Hardly any.
    onset: Since last night. | Today.
  urine-appearance:
    answer: My pee was strong and yellow. Not brown. | Concentrated.
    onset: This morning. | Today.
  appetite:
    answer: Can't think about food. | No appetite.
    onset: Since the pain. | Today.
  tremor:
    answer: My hands shake some mornings. It settles by lunch. | A bit shaky, mornings.
    onset: Six months, maybe. | A few months.
    relieving: A drink steadies them. I know how that sounds. | The first drink does.
  fatigue:
    answer: I'm exhausted. | Done in.
    onset: Since the night. | Today.
  colour-change:
    answer: The taxi driver said I looked grey. | Grey, I'm told.
    onset: Today. | This morning.
  dizziness:
    answer: Light-headed when I stand. | A bit faint, upright.
    onset: This morning. | Last few hours.

answers:
  complaint: My stomach. It's really bad. Please do something. | Terrible stomach pain.
  tell-more: It woke me up. I waited for it to pass. It hasn't. | I can't stand it much longer.
  ideas: A burst ulcer? I don't know. | An ulcer, maybe.
  concerns: That I've done this to myself. | That it's my own fault.
  expectations: Painkillers. Strong ones. | Stop the pain.
  impact: Can't do anything. Couldn't even drive here. | It's flattened me.
  vomit-content: Food at first. Now just yellow-green fluid. | Bile, mostly.
  haematemesis: No blood in the sick. Nothing like coffee. | No blood.
  bowel-habit: Bowels went yesterday. Normal. Passed a little wind today. | Normal yesterday.
  blood-in-stool: No blood in my stool. Not black. | Nothing like that.
  stool-appearance: Stools are brown. They flush fine. | Normal colour.
  jaundice: Never been yellow. | No, not yellow.
  fever: Bit warm, maybe. No shivers. | No real fever.
  chest-pain: No. Not my chest, or my arms. | No chest pain.
  breathlessness: Not short of breath. Just hurts to breathe deep. | Not really.
  fainting: Haven't passed out. | No blackouts.
  heartburn: Don't usually get heartburn. | No indigestion as a rule.
  urinary: Not peeing much today. No burning. | Less than usual.
  weight-change: Weight's steady. | No change.
  sleep: Awake since two. I sleep badly anyway. | Badly.
  mood: Bit flat since the divorce. I get by. | Not great, not terrible.
  stress: Divorce came through two years ago. Work's hard. | The divorce, mainly.
  seizure: Never had a fit. | No fits.
  injury: No knocks to the belly. No falls. | No injury.
  fluid-intake: Can't keep water down. Still retching. | Nothing stays in, with the retching.
  recent-food: Steak, eight last night. A bite of toast since. | Dinner last night.
  medical-history: Nothing diagnosed. Never had gallstones. A scan last year showed none. | No conditions, and no gallstones.
  previous-care: Had a scan last year, for a liver blood test. Bit of fat, no gallstones. Nobody's seen me today. | One scan. No gallstones.
  surgery: No operations. No camera tests. | None.
  medication: No regular tablets. No injections. | No regular tablets.
  supplements: Only antacids and paracetamol today. Two tablets. | Nothing else.
  anti-inflammatories: No ibuprofen. Never take it. | No ibuprofen.
  cholesterol: Cholesterol was fine last year. | It's normal.
  allergies: No allergies. | None.
  family-history: Dad had a bypass at seventy. Nothing else. | Just Dad's heart.
  smoking: Fifteen cigarettes a day. Thirty years. | Fifteen a day.
  alcohol: Half a bottle of whisky a night. Two years now. A bottle a day this weekend, and the last was at midnight. | Half a bottle of whisky daily, more at the weekend.
  recreational-drugs: No drugs. | Never.
  diet: Ready meals. Often skip dinner. | Not good.
  occupation: Quantity surveyor. | I cost building jobs.
  living-situation: On my own. Rented flat. | I live alone.
  support: My sister. She's nearby. | Just my sister.
  travel: Not been abroad. | No travel.
  immunisation: Had the usual jabs. Mumps as a kid. | Up to date, I think.
  sexual-history: No partner since the divorce. | Nobody.
  driving: I drive for work. Not today. | Yes, usually.
  withdrawal: My hands shake some mornings, until I've had a drink. Never had a fit. | Shaky mornings, nothing worse.

findings:
  epigastric:
    label: Severe epigastric pain
    weight: 2
    topics: [abdominal-pain.site]
    tells: [breastbone]
    why: Epigastric pain comes from the stomach, pancreas, biliary tree, aorta or heart.
    question: Where is the pain?
    nudge: Get him to put a hand on the worst place.
    direction: The level of a pain tells you which part of the gut it comes from.
  to-back:
    label: Radiates straight to the back
    weight: 3
    topics: [abdominal-pain.radiation, back-pain]
    tells: [to my back]
    why: It suggests a retroperitoneal source.
    question: Does the pain go anywhere else?
    nudge: Ask whether the pain travels.
    direction: Where it spreads shows how deep the source lies.
  forward:
    label: Eased by leaning forward
    weight: 2
    topics: [abdominal-pain.relieving, abdominal-pain.positional]
    tells: [leaning forward]
    why: This is typical of pancreatic pain. With a perforation he would lie rigidly still.
    question: Does anything ease the pain?
    nudge: Find out whether any position helps.
    direction: The posture a patient chooses can point to the organ.
  vomiting:
    label: Persistent vomiting
    weight: 1
    topics: [nausea-vomiting, fluid-intake]
    tells: [retching]
    why: Vomiting that brings no relief is characteristic, and adds to large fluid losses.
    question: Have you been vomiting?
    nudge: Ask about sickness, and how much.
    direction: You need to estimate what he has lost.
  drinking:
    label: Heavy drinking, with a recent binge
    weight: 3
    topics: [alcohol, abdominal-pain.trigger]
    tells: [whisky]
    why: Alcohol and gallstones cause most attacks, and he is also at risk of withdrawal.
    question: How much alcohol do you drink?
    nudge: Take a proper history of his drinking, with amounts.
    direction: Habits bear on both the cause of a pain and his care in hospital.
  shakes:
    label: Morning tremor
    weight: 1
    topics: [tremor, withdrawal]
    tells: [hands shake]
    why: It shows physical dependence, so withdrawal must be anticipated.
    question: Do you ever get a tremor?
    nudge: Ask how steady his hands are on an ordinary day.
    direction: The answer can change what you prescribe on admission.
  no-stones:
    label: No known gallstones
    weight: 1
    topics: [medical-history, previous-care]
    tells: [gallstones]
    why: Stones are the other main cause, and must still be sought again.
    question: Do you have any medical conditions?
    nudge: Ask about past illnesses and scans.
    direction: Earlier results help you to rank the possible causes.
  no-nsaid:
    label: Takes no anti-inflammatories
    weight: 1
    topics: [anti-inflammatories]
    tells: [ibuprofen]
    why: It makes a perforated ulcer somewhat less likely.
    question: Do you take any anti-inflammatory painkillers?
    nudge: Ask about painkillers that harm the stomach.
    direction: A hole in the gut is a rival that would need an operation today.

examination:
  abdominal:
    finding: Mildly distended. Very tender in the epigastrium with voluntary guarding, but not rigid. No flank or umbilical bruising, and no pulsatile mass. Scanty bowel sounds.
    required: It looks for generalised peritonitis and an aneurysm.
    nudge: Inspect and feel his abdomen, flanks included.
  hydration:
    finding: Dry tongue and cool fingers. Capillary refill 3 seconds.
    required: Fluid loss drives early organ failure.
    nudge: Judge how well filled he is.
  respiratory:
    finding: Quick, shallow breaths. Slightly dull and quiet at the left base. No crackles.
    required: Effusions and lung injury mark a severe attack.
    nudge: His breathing is fast. Examine the lung bases.
  general:
    finding: Grey, sweating and hunched over his knees. No jaundice or spider naevi.
  cardiovascular:
    finding: Pulse 114, regular and of low volume. JVP not visible. Heart sounds normal.
  limb-neurology:
    finding: A fine tremor of the outstretched hands. Tone, power, reflexes and sensation normal.

values: {amylase: 1240, lipase: 1860, white-cells: 16.4, haemoglobin: 168, mcv: 102, crp: 72, urea: 9.6, creatinine: 112, potassium: 3.6, adjusted-calcium: 2.12, magnesium: 0.66, glucose: 9.1, alt: 54, ast: 96, ggt: 248, bilirubin: 19, albumin: 37, lactate: 2.4, ldh: 340, triglycerides: 2.9, d-dimer: 1100, pco2: 4.8, bicarbonate: 22}

tests:
  lipase:
    essential: A level over three times normal with typical pain makes the diagnosis.
    alternatives: [amylase]
    nudge: Measure a digestive enzyme in his blood.
  urea-electrolytes:
    essential: Urea and creatinine grade severity and guide fluids.
    nudge: See how his kidneys are coping.
  lft:
    essential: A high ALT or bilirubin would suggest a stone as the cause.
    nudge: Liver tests may hint at the cause.
  ultrasound-abdomen:
    essential: Everyone needs a search for gallstones, even when alcohol seems to explain it.
    nudge: Image the bile ducts in the simplest way.
    report: No gallstones, and the duct is 4 mm. The liver is mildly fatty. The pancreas is largely hidden by gas.
    picture: normal
  chest-xray:
    reasonable: It looks for free gas and an effusion.
    report: A small left pleural effusion. No gas under the diaphragm.
    picture: {effusion: {side: left, size: small}}
  ct-abdomen-pelvis:
    reasonable: It is useful if the diagnosis is in doubt, but underestimates necrosis in the first days.
    report: A swollen pancreas that enhances evenly, with surrounding fat stranding and a little fluid. Fatty liver. No free gas. Normal aorta.
  mrcp:
    inappropriate: Nothing suggests a duct stone.
    report: Clear ducts. The pancreas is oedematous, with fluid around it.
  alcohol-audit:
    reasonable: It grades his drinking.
    report: AUDIT score 27.
  ciwa:
    reasonable: It gives a baseline for withdrawal.
    report: CIWA-Ar 11, though pain and vomiting account for much of it.
  lying-standing-bp:
    reasonable: It shows volume depletion.
    report: Lying 112/70, standing 92/62.
  ercp:
    inappropriate: There is no cholangitis or obstruction, and it could worsen the attack.
  ct-chest:
    inappropriate: A plain film shows all that is needed in the chest.
    report: A small left pleural effusion. The lungs are clear.
    picture: {effusion: {side: left, size: small}}
  ctpa:
    inappropriate: The abdominal illness explains his breathing, and contrast would strain his kidneys.
    report: No embolus. A small left pleural effusion.
    picture: {effusion: {side: left, size: small}}
reasonableTests: [amylase, abg, ldh, lipids, troponin, ggt, ast, group-and-save, blood-cultures, ethanol-level, ultrasound-aorta, abdominal-xray, fast-scan, b12-folate]

diagnosis:
  title: Acute pancreatitis
  code: K85
  synonyms: [pancreatitis, alcoholic pancreatitis, alcohol-induced pancreatitis, inflamed pancreas]
  giveaways: [pancreas, pancreatic]
  for:
    finding.to-back: Epigastric pain boring to the back
    finding.forward: Eased by leaning forward
    finding.drinking: Heavy drinking
    test.lipase: Lipase thirty times normal

rivals:
  - title: Perforated peptic ulcer
    for: {finding.epigastric: Severe epigastric pain in a smoker}
    against: {exam.abdominal: No rigidity, test.chest-xray: No free gas}
  - title: Acute cholecystitis
    for: {finding.vomiting: Upper abdominal pain with vomiting}
    against: {test.ultrasound-abdomen: No stones or wall thickening}
  - title: Ruptured abdominal aortic aneurysm
    for: {finding.to-back: Abdominal and back pain with tachycardia}
    against: {exam.abdominal: No pulsatile mass, test.lipase: Very high lipase}

management:
  actions:
    rehydrate:
      label: Replace fluid, guided by urine output
      weight: 2
      wordings: [IV fluids, fluid resuscitation, Hartmann's, crystalloid, fluid bolus]
    analgesia:
      label: Give opioid analgesia and an antiemetic
      weight: 2
      wordings: [morphine, opioid, analgesia, pain relief, oxycodone]
    severity:
      label: Score severity and involve critical care if organs fail
      weight: 3
      wordings: [Glasgow score, Imrie, severity score, assess severity, BISAP, critical care, HDU]
    feed:
      label: Feed by mouth or tube as early as he can manage
      weight: 3
      wordings: [early feeding, enteral nutrition, eat as tolerated, oral intake, NG feeding, nutritional support]
    withdrawal:
      label: Give thiamine and treat withdrawal
      weight: 2
      wordings: [thiamine, Pabrinex, chlordiazepoxide, CIWA, withdrawal regimen]
    abstain:
      label: Help him to stop drinking
      weight: 2
      wordings: [alcohol liaison, alcohol team, alcohol abstinence, stop drinking, alcohol cessation, alcohol advice]
    clots:
      label: Prevent venous thrombosis
      weight: 1
      wordings: [VTE prophylaxis, LMWH, enoxaparin, thromboprophylaxis]
  harmful:
    antibiotics:
      label: Giving prophylactic antibiotics
      penalty: 1
      why: The inflammation is sterile, and they do not prevent infected necrosis.
      wordings: [prophylactic antibiotics, meropenem, co-amoxiclav]
    operate:
      label: Operating now
      penalty: 3
      why: There is nothing to repair, and early surgery raises mortality.
      wordings: [emergency laparotomy, pancreatectomy, immediate surgery]
  modelPlan: Admit. Give IV fluids with Hartmann's, guided by hourly urine output, with IV morphine and an antiemetic. Calculate the Glasgow score, repeat it over 48 hours and involve critical care if any organ fails. Encourage early feeding once vomiting settles. Give IV thiamine, and chlordiazepoxide guided by CIWA. Start VTE prophylaxis. Refer to the alcohol team for help with abstinence.

hints:
  thinking:
    - needs: []
      leadsTo: finding.to-back
      text: Pain this severe may be a perforation, a vessel or an inflamed organ. Its path through the body helps to choose.
    - needs: [finding.to-back]
      leadsTo: finding.drinking
      text: The source seems to lie behind the stomach. Think what commonly injures the structures there, and ask about his habits.
    - needs: [finding.to-back, finding.drinking]
      leadsTo: test.lipase
      text: A deep pain after a binge shortens the list. One blood test would confirm or dismiss the leading cause.
  historyDone: The pain is high, deep and eased by taking the weight off the back of the abdomen. Link that to his weekend.
  examinationDone: He is dry and very tender, yet not rigid. Fluid is going somewhere, and some has reached his chest.
  investigationsDone: One value is many times normal and names the organ. The others tell you about the cause and the severity.

teaching: Acute pancreatitis needs two of typical pain, lipase or amylase over three times normal, and imaging. The height of the enzyme does not measure severity, so watch urea, oxygenation and urine output. Scan everyone for gallstones. Treat with fluids, opioids and early feeding, without prophylactic antibiotics. In a dependent drinker, give thiamine and anticipate withdrawal.

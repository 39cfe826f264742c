format: 1
id: oskar-whitfield
title: Tummy ache since yesterday
specialty: Surgery
difficulty: 1
presentation: abdominal-pain
hintPool: 3

patient: {name: Oskar Whitfield, age: 21, sex: male, manner: in-pain}
setting: Surgical assessment unit, 14:15
briefing: Sent in by his GP with abdominal pain. He looks flushed and uncomfortable, and his girlfriend is carrying his bag.
vitals: {heartRate: 98, bloodPressure: 126/76, respiratoryRate: 18, oxygenSaturation: 99, temperature: 37.9}

topics:
  first-site:
    name: Where the pain began
    examples: [Where did the pain start?, Where was the pain at first?, Did it start somewhere else?]
  journey:
    name: Pain on the journey in
    examples: [Did the bumps in the road hurt?, Was it painful going over speed bumps?, How was the car journey here?]

symptoms:
  abdominal-pain:
    answer: Yeah, my stomach really hurts. It won't let up. | It's my stomach. It's bad.
    onset: Yesterday lunchtime. So about a day. | Just over twenty-four hours.
    onset-speed: Slowly. It was only a niggle at first. | It built up over hours.
    trigger: Nothing. I was just at work. | Nothing set it off.
    site: Low down on the right, here. I can cover it with two fingers. | Down on the right.
    radiation: It started round my belly button, then overnight it shifted down on the right. It doesn't go to my back or groin. | From my belly button to down on the right.
    character: It was a vague ache. Now it's sharp. | Sharp, now.
    severity: Seven out of ten. | About a seven.
    timing: It's constant now. Yesterday it came and went. | All the time.
    progression: Worse. It began round my belly button, and now it's shifted down on the right and got sharper. | It's worse, and it's gone from my belly button to lower down.
    aggravating: Any jolt. The speed bumps on the way here were agony. | Moving. Every bump is agony.
    pleuritic: Breathing's okay, but coughing is agony down there. | A cough is agony.
    positional: I'm best with my knees up. Straightening out or rolling over is agony. | Turning over is agony.
    exertional: Walking is agony. Every step jars it. | Each step is agony.
    relieving: Keeping dead still, knees up. | Not moving.
    meal-related: Food didn't start it, and doesn't seem to change it. | No link with food.
    treatments-tried: Two paracetamol at eight. Didn't touch it. | Only paracetamol.
    previous-episodes: Never had anything like it. | First time.
  appetite:
    answer: I can't face food. I turned down a curry last night, and I never do that. | I can't face food at all.
    onset: Since yesterday afternoon. | About a day.
  nausea-vomiting:
    answer: I feel sick, and I threw up once last night. That was hours after the pain began. | I threw up once, after the pain started.
    onset: About ten last night. | Late yesterday.
    timing: Only the once. | Just one time.
  fever:
    answer: I've felt hot and a bit shivery. No proper shakes. | A bit shivery, yeah.
    onset: Since the early hours. | Overnight.
    severity: My girlfriend got thirty-seven point eight. | Just under thirty-eight.
  fatigue:
    answer: I feel rough. No energy. | Wiped out.
    onset: Since last night. | Since yesterday evening.
  thirst:
    answer: My mouth's dry. | A bit thirsty.
    onset: This morning. | Today.

answers:
  complaint: My stomach's killing me. It's been going since yesterday. | Really bad stomach ache.
  tell-more: I thought I'd sleep it off. I couldn't. Sorry, it's hard to think. | It just hurts, and it's not going.
  ideas: Food poisoning, maybe? | Something I ate, I thought.
  concerns: I've never been put to sleep. That scares me. | Needing an anaesthetic.
  expectations: Something for the pain. Please. | Just make it stop.
  impact: I couldn't go to work. I could hardly get my shoes on. | I can't do anything.
  vomit-content: What came up was just food. Nothing green. | Only food.
  haematemesis: No, there was no blood in it. | No blood.
  bowel-habit: I had a normal poo yesterday morning, nothing runny. None since, but I'm passing wind. | Normal yesterday, nothing runny.
  diarrhoea: No diarrhoea. Nothing runny at all. | Nothing runny.
  constipation: I'm not constipated. I just haven't been today. | Not really.
  blood-in-stool: No, no blood in my poo. | No blood.
  urinary: Peeing's fine. No stinging, no blood. | No stinging or anything.
  dysuria: No stinging when I pee. | No stinging.
  haematuria: No, my pee's not bloody. | No blood in it.
  flank-pain: No, nothing round the back or sides. | My kidneys don't hurt.
  testicular: No, my balls are fine. No pain or swelling. | My balls are fine.
  lumps: No lumps. Nothing in my groin. | No lumps anywhere.
  cough: I've not got a cough. | No cough.
  sore-throat: No sore throat. | My throat's fine.
  weight-change: My weight's the same as always. | No change.
  sleep: I barely slept last night for the pain. | Hardly at all.
  fluid-intake: Only sips today. The last was at noon. | A few sips of water.
  recent-food: Last thing I ate was a sandwich, yesterday at noon. Nothing dodgy. | Nothing since yesterday lunch.
  sick-contacts: Nobody else is ill. My girlfriend's eaten all the same things. | No one else has it.
  exercise-tolerance: Normally I can run for miles. Today I'm shuffling. | I'm fit, usually.
  medical-history: Nothing. I'm never ill. | No conditions.
  surgery: No operations, ever. Never had an anaesthetic. | Never had surgery.
  previous-care: I saw the GP at twelve. She pressed on it and sent me here. | Just the GP today.
  medication: I'm not on any medicines. | Nothing regular.
  supplements: Only the paracetamol this morning. | Just paracetamol.
  allergies: No allergies. I've had penicillin and been fine. | None.
  family-history: Nothing in the family. No bowel problems, and no trouble with anaesthetics. | They're all healthy.
  smoking: I don't smoke. | Never smoked.
  alcohol: Five or six pints at the weekend. None since Saturday. | A few pints a week.
  recreational-drugs: No drugs. | I don't take anything.
  diet: I eat anything, normally. Lots of it. | Normal food.
  occupation: I'm an apprentice electrician. | Trainee sparky.
  living-situation: I live with my girlfriend. | With my girlfriend, in a flat.
  support: My girlfriend's here, and Mum's on her way. | I've got people.
  travel: I've not been abroad since last summer. | No travel.
  immunisation: I've had all my jabs. | Up to date.
  sexual-history: Only my girlfriend, for two years. | Just her.
  driving: I drive a van. She drove today. | Yeah, but not today.
  first-site: It began round my belly button. Overnight it shifted down on the right, and now it never lets up. | Belly button first, then down on the right.
  journey: The speed bumps were agony. Every one. | Each bump in the road was agony.

findings:
  right-low:
    label: Pain in the right iliac fossa
    weight: 2
    topics: [abdominal-pain.site, abdominal-pain.radiation, abdominal-pain.progression, first-site]
    tells: [down on the right]
    why: Well-localised pain here means that the peritoneum over the appendix is inflamed.
    question: Where exactly is the pain?
    nudge: Have him point to where it hurts most.
    direction: The site tells you which organs to think about.
  migration:
    label: Pain began centrally and then moved
    weight: 3
    topics: [abdominal-pain.radiation, abdominal-pain.progression, first-site]
    tells: [belly button]
    why: Midgut visceral pain giving way to local somatic pain is the most useful symptom of appendicitis.
    question: Has the pain moved or spread anywhere?
    nudge: Ask whether it has always been in the same place.
    direction: The course of a pain over time can say more than its present position.
  jarring:
    label: Much worse when jarred or moved
    weight: 2
    topics: [abdominal-pain.aggravating, abdominal-pain.pleuritic, abdominal-pain.positional, abdominal-pain.exertional, journey]
    tells: [agony]
    why: Pain on jolting is peritonism. People with colic move about instead.
    question: Does anything make the pain worse?
    nudge: Find out what makes it worse.
    direction: This separates an inflamed lining from a tube in spasm.
  off-food:
    label: Complete loss of appetite
    weight: 2
    topics: [appetite]
    tells: [face food]
    why: Anorexia is an early and common feature.
    question: How is your appetite?
    nudge: Ask whether he is hungry.
    direction: Appetite is a quick guide to whether the gut is involved.
  sick-after:
    label: Vomited once, after the pain began
    weight: 1
    topics: [nausea-vomiting]
    tells: [threw up]
    why: Pain before vomiting suggests a surgical cause, and the reverse suggests gastroenteritis.
    question: Have you been sick?
    nudge: Ask about sickness, and note when it came.
    direction: The order of symptoms matters in an acute abdomen.
  feverish:
    label: Mild fever overnight
    weight: 1
    topics: [fever]
    tells: [shivery]
    why: A low fever fits early inflammation, while rigors would suggest perforation or a kidney infection.
    question: Have you had a fever?
    nudge: Ask about his temperature at home.
    direction: Signs of inflammation narrow the list.
  no-urinary:
    label: No pain on passing urine
    weight: 1
    topics: [urinary, dysuria]
    tells: [stinging]
    why: This makes infection or a stone less likely.
    question: Does it hurt when you pass urine?
    nudge: Check on his waterworks.
    direction: The urinary tract runs close by and can imitate the gut.
  testes-fine:
    label: No testicular pain
    weight: 1
    topics: [testicular]
    tells: [balls]
    why: Torsion can present as abdominal pain in a young man who is too embarrassed to say more.
    question: Have you had any pain in your testicles?
    nudge: In a young man, ask about what lies below the abdomen too.
    direction: One emergency outside the abdomen refers its pain there.

examination:
  abdominal:
    finding: Very tender at McBurney's point, with guarding and percussion tenderness. Pressing on the left lower abdomen hurts on the right. Soft elsewhere. No mass, hernia or loin tenderness. Quiet bowel sounds.
    required: Localised peritonism is what decides on surgery.
    nudge: Feel his abdomen gently, starting away from the pain.
  genital:
    required: Torsion must be excluded in any young man with lower abdominal pain.
    nudge: An abdominal examination in a young man is not finished until you have checked the scrotum.
  general:
    finding: Flushed and lying very still with his right hip bent. No pallor or jaundice.
  hydration:
    finding: Dry, furred tongue. Warm hands, with capillary refill under 2 seconds.
  gait:
    finding: Walks slowly, stooped and holding his right side. Will not hop. Coordination normal.
  rectal:
    finding: With a chaperone. Some tenderness high on the right. No mass. Brown stool.

values: {white-cells: 14.6, crp: 58, lactate: 1.3, ketones: 0.8}

tests:
  fbc:
    essential: A neutrophilia supports the diagnosis.
    nudge: See what his white cells are doing.
  crp:
    essential: With the white count, it helps to score the likelihood and the severity.
    nudge: Measure a marker of inflammation.
  urinalysis:
    essential: It screens for a stone or infection before an operation.
    nudge: Dip his urine.
    report: Ketones +. Blood, protein, glucose, leucocytes and nitrites negative.
  ultrasound-abdomen:
    reasonable: It can confirm the diagnosis without radiation, though a classic case in a young man needs no imaging.
    report: A tender, blind-ending, non-compressible tube 11 mm across in the right iliac fossa, with bright surrounding fat. No collection.
    picture: {bowel: appendicitis}
  ct-abdomen-pelvis:
    reasonable: It settles doubtful cases, at a cost in radiation.
    report: The appendix is 12 mm wide, with an enhancing wall, a small faecolith and stranding of the nearby fat. No free gas or abscess.
  laparoscopy:
    reasonable: It confirms and treats in one procedure.
    report: A swollen, red appendix coated in fibrin, not perforated. The terminal ileum is normal.
  ct-kub:
    inappropriate: Peritonism without haematuria is not the picture of a stone.
    report: No urinary stone. There is fat stranding around a thickened tubular structure beside the caecum.
    picture: none
  abdominal-xray:
    inappropriate: It cannot show the cause, and nothing suggests obstruction.
  colonoscopy:
    inappropriate: It risks perforation in an acute abdomen.
    report: Not performed, because he has peritonism.
reasonableTests: [amylase, lipase, group-and-save, blood-cultures, urine-culture, chest-xray, ultrasound-scrotum, ultrasound-renal, stool-culture]

diagnosis:
  title: Acute appendicitis
  code: K35
  synonyms: [appendicitis, inflamed appendix, uncomplicated appendicitis, suppurative appendicitis]
  giveaways: [appendix, appendicectomy, McBurney]
  for:
    finding.migration: Pain that migrated to the right iliac fossa
    finding.off-food: Anorexia
    exam.abdominal: Localised peritonism
    test.fbc: Neutrophilia

rivals:
  - title: Gastroenteritis
    for: {finding.sick-after: Vomiting, finding.feverish: Fever}
    against: {answer.diarrhoea: No diarrhoea, exam.abdominal: Focal guarding}
  - title: Ureteric stone
    for: {finding.right-low: One-sided pain}
    against: {finding.jarring: Lies still, test.urinalysis: No haematuria}
  - title: Testicular torsion
    for: {finding.sick-after: Low pain and vomiting in a young man}
    against: {finding.testes-fine: No scrotal pain, exam.genital: Normal testes}

management:
  actions:
    operate:
      label: Arrange laparoscopic appendicectomy
      weight: 3
      wordings: [appendicectomy, appendectomy, remove the appendix, laparoscopy, emergency theatre, lap appendix]
    antibiotics:
      label: Give intravenous antibiotics
      weight: 3
      wordings: [antibiotics, co-amoxiclav, metronidazole, cefuroxime, IV abx]
    fast:
      label: Keep him nil by mouth
      weight: 2
      wordings: [nil by mouth, NBM, NPO, keep fasted]
    analgesia:
      label: Relieve pain and nausea
      weight: 1
      wordings: [analgesia, morphine, paracetamol, pain relief, antiemetic]
    fluids:
      label: Give intravenous fluids
      weight: 1
      wordings: [IV fluids, crystalloid, Hartmann's, saline]
    prepare:
      label: Prepare him for theatre
      weight: 1
      wordings: [consent, anaesthetist, VTE assessment, group and save]
  harmful:
    home:
      label: Sending him home
      penalty: 3
      why: He has peritonism and may perforate.
      wordings: [send home, discharge today, manage as an outpatient]
    purge:
      label: Giving a laxative or enema
      penalty: 1
      why: It treats the wrong thing and delays surgery.
      wordings: [laxatives, enema, senna]
  modelPlan: Admit and keep nil by mouth, with IV fluids, morphine and an antiemetic. Start IV co-amoxiclav. Ask the surgical registrar to see him, take consent and tell the anaesthetist, for laparoscopic appendicectomy within 24 hours. Complete a VTE assessment.

hints:
  thinking:
    - needs: []
      leadsTo: finding.migration
      text: Gut pain is felt vaguely in the midline until the lining over it is irritated. Trace this pain from its start.
    - needs: [finding.migration]
      leadsTo: finding.jarring
      text: A pain that settles in one spot may have reached the peritoneum. What worsens it would tell you.
    - needs: [finding.jarring]
      leadsTo: exam.abdominal
      text: Pain with every movement predicts signs under your hand. Find the point where they are greatest.
  historyDone: Central pain, then loss of appetite, then sickness, then pain in one corner. Think which midgut structure lies in that corner.
  examinationDone: The peritoneum is irritated in one small area, and the scrotum is innocent. Picture what lies under your hand.
  investigationsDone: The bloods show acute inflammation and the urine points away from the kidney. They support the story rather than replace it.

teaching: Central pain that moves to the right iliac fossa, with anorexia, a low fever and local peritonism, is appendicitis. In a young man with this picture, imaging adds little. Always examine the testes and dip the urine, and in a woman do a pregnancy test. Give analgesia early, since it does not mask the signs, then antibiotics and laparoscopic appendicectomy.

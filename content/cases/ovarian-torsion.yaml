format: 1
id: keisha-lambert
title: Bad pain low down
specialty: Obstetrics and gynaecology
difficulty: 3
presentation: pelvic-pain
hintPool: 5

patient: {name: Keisha Lambert, age: 30, sex: female, manner: in-pain}
setting: Emergency department, 21:30
briefing: Brought in by a friend with lower abdominal pain. She is curled up on the trolley with her eyes shut.
vitals: {heartRate: 104, bloodPressure: 132/80, respiratoryRate: 20, oxygenSaturation: 99, temperature: 37.2}

topics:
  gynae-history:
    name: Gynaecological history
    examples: [Have you ever had an ovarian cyst?, Any gynaecological problems?, Any problems with your ovaries or womb?]

symptoms:
  abdominal-pain:
    answer: Yes. Low down. It's so bad. | Terrible pain, low down.
    onset: Half six. Three hours ago. | Three hours.
    onset-speed: In a split second. It dropped me to the floor. | A split second.
    trigger: I was at netball. I'd just jumped and turned. | Jumping, at netball.
    site: Low on the left. Just the left. | Deep, low on the left.
    radiation: Into my side, and down the inside of my thigh. | To my side and thigh.
    character: Like something's being wrung out. | Sharp and wringing.
    severity: Nine. Ten when it surges. | Nine or ten.
    timing: Always there. With surges on top. | Constant, with surges.
    progression: It's not easing at all. | Just as bad, or worse.
    aggravating: Moving. Straightening out. | Any movement.
    relieving: Nothing. | Nothing helps.
    positional: Curled up is least bad. | I can't lie straight.
    exertional: It began at netball. Resting hasn't helped. | It started in netball.
    treatments-tried: Ibuprofen. It came straight back up. | I couldn't keep ibuprofen down.
    previous-episodes: Twice last month. Same place. It let go by itself after twenty minutes. | Twice last month, briefly.
  nausea-vomiting:
    answer: I've vomited five times. It started with the pain. | Five times, from the moment it began.
    onset: Within a minute of the pain. | Straight away.
    timing: With every surge. | Each time it peaks.
  flank-pain:
    answer: It spreads up to my left side a bit. But it's mainly low down. | A little, on the left.
    onset: With the rest. | Three hours.
  sweating:
    answer: I'm clammy with it. | Sweaty.
    onset: Since it began. | Three hours.
  bloating:
    answer: I've felt a bit full, low down. | Slightly bloated.
    onset: A few months. | Since the summer.

answers:
  complaint: My tummy. Low down. I can't bear it. | This pain, low down. Please help.
  tell-more: It's the worst I've ever had. I can't get away from it. | I can't talk much. Sorry.
  ideas: Kidney stone, my friend says. | A stone, maybe.
  concerns: I want children. Don't let it be anything that stops that. | That I won't be able to have a baby.
  expectations: Stop the pain. Please. | Something strong.
  impact: I can't stand up. | It's put me on the floor.
  vomit-content: Food, then just fluid. No blood. | Nothing left now.
  appetite: I was fine before. I couldn't eat now. | Normal until this.
  back-pain: Not my spine. Just the side. | No real back pain.
  fever: No fever. I was fine all day. | No temperature.
  vaginal-bleeding: No bleeding at all. | No bleeding.
  genital-symptoms: No discharge. | Nothing unusual.
  urinary: Weeing's normal. No blood, no stinging. | No blood in it.
  haematuria: No blood in my wee. | No blood in it.
  bowel-habit: Bowels normal. This morning. | No change.
  dizziness: Not dizzy. | No.
  fainting: I didn't faint. It was just the pain. | No blackout.
  joint-pain: No. Nothing in my shoulder or hips. | Joints are fine.
  injury: Nobody hit me. I didn't land badly. | No injury.
  lumps: No lumps in my groin. | None.
  medical-history: A cyst on my left ovary. Six centimetres. They're watching it. | Only the cyst.
  previous-care: A scan in September found a cyst on my left ovary. Six centimetres. I'm waiting for the clinic. | A scan that showed a cyst.
  surgery: No operations. | None.
  medication: No medicines. No fertility drugs. | Nothing.
  supplements: Folic acid. We're going to start trying soon. | Only folic acid.
  anti-inflammatories: Two ibuprofen tonight. I threw them up. | Only tonight.
  allergies: No allergies. | None.
  family-history: Nothing. No cancers. | Everyone's well.
  smoking: Don't smoke. | Never.
  alcohol: A glass or two a week. | Very little.
  recreational-drugs: No drugs. | Never.
  occupation: I'm a dispenser in a pharmacy. | I work in a pharmacy.
  exercise: Netball. That's where it started, tonight. | I was at netball when it began.
  living-situation: I live with my husband. | With my husband.
  support: He's on his way. | My husband.
  recent-food: A banana at five. Nothing since. | Five o'clock.
  diet: Normal. Healthy. | Nothing odd.
  travel: Not been away. | No travel.
  immunisation: Had all my jabs. | Up to date.
  driving: I drive. Not tonight. | Yes.
  sexual-history: Only my husband. Six years. | Just him.
  sti-history: Never had an infection. | None.
  contraception: Condoms. Always, so far. | Condoms.
  last-period: My period finished three days ago. On time. Normal. | It finished three days ago.
  periods: Regular. Not painful. | Every month.
  pregnancy: Not pregnant. My period finished three days ago. | No. It finished three days ago.
  obstetric-history: Never been pregnant. | No pregnancies.
  gynae-history: A cyst on my left ovary. Six centimetres, on a scan in September. | Only the cyst. Six centimetres.

findings:
  sudden:
    label: Began in an instant
    weight: 3
    topics: [abdominal-pain.onset-speed]
    tells: [split second]
    why: Instant pain is mechanical or vascular, and not inflammatory.
    question: Did the pain come on suddenly or gradually?
    nudge: Ask how quickly it struck.
    direction: Inflammation builds slowly, while mechanical problems start at once.
  activity:
    label: Began during sport
    weight: 1
    topics: [abdominal-pain.trigger, abdominal-pain.exertional, exercise]
    tells: [netball]
    why: Vigorous movement can swing a heavy ovary on its pedicle.
    question: What were you doing when the pain started?
    nudge: Find out what she was doing at the time.
    direction: The movement may suggest the mechanism.
  unilateral:
    label: Confined to the left side of the pelvis
    weight: 1
    topics: [abdominal-pain.site]
    tells: [low on the left]
    why: One-sided pain points to one adnexa.
    question: Where is the pain?
    nudge: Get her to point with one finger.
    direction: The side narrows the list of organs.
  vomiting:
    label: Repeated vomiting from the onset
    weight: 2
    topics: [nausea-vomiting]
    tells: [five times]
    why: Most women with torsion vomit, and few with a ruptured cyst do.
    question: Have you been sick?
    nudge: Ask about sickness and when it began.
    direction: Vomiting, and its timing, separates the causes of pelvic pain.
  warnings:
    label: Two brief attacks last month
    weight: 2
    topics: [abdominal-pain.previous-episodes]
    tells: [last month]
    why: The ovary can twist and untwist before it finally sticks.
    question: Have you had this pain before?
    nudge: Ask whether she has ever had this pain before.
    direction: Earlier episodes, and how they ended, can show the mechanism.
  cyst:
    label: A known 6 cm ovarian cyst
    weight: 3
    topics: [medical-history, previous-care, gynae-history]
    tells: [cyst]
    why: A mass over 5 cm is the main risk factor.
    question: Do you have any medical conditions?
    nudge: Ask about her past health and any scans.
    direction: Something already known may explain tonight.
  period:
    label: A normal period has just finished
    weight: 1
    topics: [last-period, pregnancy]
    tells: [three days ago]
    why: It makes pregnancy and a ruptured corpus luteum unlikely, though a test is still needed.
    question: When was your last period?
    nudge: Ask where she is in her cycle.
    direction: Several rivals depend on the date.
  urine:
    label: No blood in the urine
    weight: 1
    topics: [urinary, haematuria]
    tells: [no blood in, no stinging]
    why: Pain in surges with vomiting is often mistaken for a stone.
    question: Have you seen any blood in your urine?
    nudge: Ask about her waterworks.
    direction: The urinary tract can give a very similar pain.

examination:
  abdominal:
    finding: Very tender in the left iliac fossa, with local guarding. Elsewhere soft. No loin tenderness or hernia.
    required: It localises the problem to the pelvis rather than the loin.
    nudge: Palpate her abdomen, loins and groins.
  pelvic:
    finding: With a chaperone. No blood or discharge. An exquisitely tender, smooth mass of about 8 cm lies in the left adnexa. The right side is not tender.
    required: A tender adnexal mass is the key sign.
    nudge: After pain relief, offer a bimanual examination.
  general: {finding: Sweating and retching. Well perfused and not pale.}
  gait: {finding: She cannot stand upright for pain. No ataxia.}

values: {white-cells: 12.9, crp: 6, lactate: 1.8}

tests:
  pregnancy-test:
    essential: Ectopic pregnancy must be excluded first.
    alternatives: [serum-hcg]
    nudge: Whatever her dates, do the one urine test that is never skipped.
  ultrasound-pelvis:
    essential: It shows a swollen ovary, though preserved flow would not exclude the diagnosis.
    alternatives: [laparoscopy]
    nudge: Ask for an urgent scan of her pelvis, with Doppler.
    report: The left ovary is swollen to 8 cm around a 6 cm cyst, with follicles pushed to its rim. Its pedicle has a whirlpool appearance, and there is no venous flow. A little free fluid.
    picture: {adnexa: {side: left, finding: torsion}, freeFluid: true}
  laparoscopy:
    reasonable: It is the definitive test and the treatment.
    report: The left ovary is dusky and has turned twice on its pedicle. It contains a dermoid cyst.
  ultrasound-abdomen:
    reasonable: It excludes hydronephrosis.
    report: Normal kidneys. An 8 cm mass is glimpsed in the left side of the pelvis.
    picture: none
  ct-kub:
    inappropriate: With a clear dipstick and a pelvic mass, it costs time and irradiates her ovaries.
    report: No stone. An 8 cm left pelvic mass containing fat.
    picture: none
  ct-abdomen-pelvis:
    inappropriate: Ultrasound is quicker and needs no radiation.
    report: An enlarged, poorly enhancing left ovary containing fat, with the uterus pulled towards it.
  mri-pelvis:
    inappropriate: The delay could cost her the ovary.
    report: An oedematous left ovary with a fat-containing cyst and a spiralled pedicle.
  fast-scan:
    reasonable: It looks for bleeding.
    report: A trace of fluid in the pelvis, beside an 8 cm mass on the left. None elsewhere.
reasonableTests: [group-and-save, serum-hcg, urine-culture, sti-screen, ca-125, afp, ldh, amylase, ultrasound-renal, lipase, crossmatch, high-vaginal-swab, abg]

diagnosis:
  title: Ovarian torsion
  code: N83.5
  synonyms: [adnexal torsion, torsion of the ovary, twisted ovary, torted ovary, ovarian cyst torsion, torted ovarian cyst, twisted ovarian cyst]
  giveaways: [torsion, twist, torted]
  for:
    finding.sudden: Instant onset
    finding.vomiting: Vomiting
    finding.cyst: A 6 cm cyst
    test.ultrasound-pelvis: A swollen ovary with a whirlpool sign

rivals:
  - title: Ectopic pregnancy
    for: {finding.unilateral: One-sided pelvic pain}
    against: {test.pregnancy-test: Not pregnant, finding.period: A normal period}
  - title: Ruptured ovarian cyst
    for: {finding.cyst: A known cyst, finding.activity: Began with exercise}
    against: {finding.vomiting: Persistent vomiting, test.ultrasound-pelvis: The cyst is intact}
  - title: Ureteric stone
    for: {answer.flank-pain: Surging pain reaching the flank}
    against: {finding.urine: No haematuria, exam.pelvic: A tender mass}

management:
  actions:
    gynaecology:
      label: Call gynaecology now
      weight: 2
      wordings: [gynaecology, gynae, gynaecologist, O&G]
    laparoscopy:
      label: Emergency laparoscopy
      weight: 3
      wordings: [laparoscopy, emergency surgery, theatre, surgical exploration, laparoscopic]
    conserve:
      label: Untwist and conserve the ovary
      weight: 3
      wordings: [detorsion, untwist, cystectomy, ovarian conservation, preserve ovary]
    analgesia:
      label: Give an opioid and an antiemetic
      weight: 1
      wordings: [morphine, analgesia, antiemetic, ondansetron]
    prepare:
      label: Keep nil by mouth, with intravenous fluid
      weight: 1
      wordings: [nil by mouth, NBM, IV fluids, group and save]
    consent:
      label: Discuss fertility and the chance of losing the ovary
      weight: 1
      wordings: [consent, fertility, possible oophorectomy, counsel]
  harmful:
    wait:
      label: Waiting until morning
      penalty: 3
      why: The ovary is dying by the hour.
      wordings: [outpatient ultrasound, discharge home, send home, watchful waiting]
  modelPlan: IV morphine and ondansetron. Nil by mouth, IV fluids and group and save. Call gynaecology now for emergency laparoscopy tonight. Detorsion, conserving the ovary even if it looks dusky, with cystectomy then or later. Take consent that covers fertility and possible oophorectomy.

hints:
  thinking:
    - needs: []
      leadsTo: finding.sudden
      text: Pelvic pain is inflammation, bleeding or strangulation. The first minute of the story helps to choose.
    - needs: [finding.sudden]
      leadsTo: finding.cyst
      text: Something mechanical has happened. Ask whether anything is known to be in her pelvis.
    - needs: [finding.sudden, finding.cyst]
      leadsTo: finding.warnings
      text: Such a thing can leak, bleed or lose its blood supply. Whether this has happened before helps to choose.
  historyDone: A heavy structure, a sharp movement, instant pain with vomiting, and two earlier escapes. Picture the mechanics.
  examinationDone: The mass is larger than it was on her scan and is very tender, yet she has no sign of blood loss or infection.
  investigationsDone: Blood can get in but not out, which is why it has swollen. Consider how long it can last like that.

teaching: Sudden one-sided pelvic pain with vomiting, in a woman with a cyst over 5 cm, is torsion until laparoscopy shows otherwise. Brief earlier attacks are common. Blood tests are often normal, and Doppler flow does not exclude it. Operate promptly and untwist the ovary, since most recover even when they look dusky.

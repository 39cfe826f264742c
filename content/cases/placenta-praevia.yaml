format: 1
id: beatriz-holloway
title: A bleed during pregnancy
specialty: Obstetrics and gynaecology
difficulty: 2
presentation: bleeding-in-pregnancy
hintPool: 4

patient: {name: Beatriz Holloway, age: 38, sex: female, pregnant: true, manner: calm}
setting: Maternity triage, 07:30
briefing: Visibly pregnant, and here after some vaginal bleeding. She moved to the area last month and her records have not yet arrived. She has brought an overnight bag, just in case.
vitals: {heartRate: 92, bloodPressure: 114/70, respiratoryRate: 16, oxygenSaturation: 99, temperature: 36.7}

topics:
  waters:
    name: Waters breaking
    examples: [Have your waters broken?, Have your waters gone?, Any gush or leak of fluid?, Have your membranes ruptured?]
  contractions:
    name: Contractions
    examples: [Are you having contractions?, Any tightenings?, Does it feel like labour?, Does your bump go hard?]
  placenta-site:
    name: Position of the placenta
    examples: [Where is your placenta?, Is your placenta low?, Were you told you have a low-lying placenta?]
  blood-group:
    name: Blood group
    examples: [What is your blood group?, Are you rhesus negative?, Have you needed anti-D?]
  amount:
    name: Amount and colour of the blood
    examples: [How heavy is the bleeding?, How much blood have you lost?, How many pads have you used?, What colour is the blood?, Is the blood bright red or dark?]

symptoms:
  vaginal-bleeding:
    answer: Yes, I've had a bleed this morning. | I was bleeding when I woke.
    onset: At about half past five this morning. | Two hours ago.
    onset-speed: Suddenly. I woke up wet and thought my waters had gone. | It came in a gush.
    trigger: Nothing at all. I was asleep, and we haven't had sex for a fortnight. | It came on while I was asleep.
    character: Bright red and fresh, about a cupful, with one small clot. It wasn't watery, or like jelly. | Bright red blood.
    severity: About a cupful, I'd guess, and bright red. It soaked my nightdress and one pad. | Roughly a cupful.
    timing: One gush, then a trickle for an hour. | Mostly in the first hour.
    progression: It has almost stopped now. There's just a smear on this pad. | It's settling.
    aggravating: A little more came when I stood up. | Only standing.
    relieving: It slowed by itself. | It just eased off.
    treatments-tried: I put on a pad and rang you. Nothing else. | Only a pad.
    previous-episodes: I had two small bleeds, a fortnight and a month ago, just a teaspoon each. With the move, I didn't report them. | Two small bleeds in the past month.
  fatigue:
    answer: I'm a little tired, as I was with the others. | Ordinary pregnancy tiredness.
    onset: The last month or so. | A few weeks.
  heartburn:
    answer: I get some heartburn in the evenings. | A little, at night.
    onset: For a couple of months. | Since about six months.

answers:
  complaint: I've had some bleeding this morning, and I thought I'd better be checked. | I'm pregnant, and I had a bleed.
  tell-more: It gave me a fright when I turned the light on. I rang the number, and they said to come in. | I woke up, saw the blood and came in.
  ideas: I wondered if it was a show, though it seems early. | Perhaps the start of labour.
  concerns: I'm worried about the baby coming too soon. | A premature birth.
  expectations: I'd like to hear the heartbeat, and go home if all's well. | A check, and then home if I can.
  impact: I've had to leave the children with a neighbour I barely know. | It's mostly a problem of childcare.
  abdominal-pain: I've had no pain at all, and no tightenings. That's what seems so odd. | No pain at all.
  back-pain: No, my back doesn't hurt. | No backache.
  fetal-movements: He's kicking away as usual. I felt him in the car. | Kicking away, just as normal.
  pregnancy: I'm thirty-two weeks, with one baby. It was IVF this time, and I've been well. | Thirty-two weeks, by IVF.
  last-period: It was IVF, so the dates are exact. I'm thirty-two weeks. | I'm thirty-two weeks today.
  periods: My periods were regular before. | They were normal.
  contraception: None. We'd been trying for three years. | No contraception.
  obstetric-history: I have two daughters, both born by caesarean. No losses, and no heavy bleeding. | Two children, two caesareans.
  surgery: I've had two caesareans, nine and six years ago. | Two caesareans.
  admissions: I've only been in for my two caesareans. | Just the caesareans.
  previous-care: At my twenty-week scan they said the afterbirth was near the exit, and to scan again about now. That got lost in the move. | The scan showed the afterbirth near the exit, and I've not had the repeat.
  genital-symptoms: I've had no discharge, and no clear fluid leaking. | No clear fluid or discharge.
  dizziness: No, I don't feel dizzy or faint. | I don't feel dizzy.
  fainting: No, I haven't fainted. | No faints.
  breathlessness: No, I'm not short of breath. | My breathing's fine.
  headache: No, I've had no headaches. | None.
  vision: My eyesight's normal. | No blurring.
  leg-swelling: No, my ankles are fine. | No swelling.
  fever: No, I've had no fever. | No temperature.
  urinary: My waterworks are normal for this stage. The blood wasn't in my urine. | No problems.
  urinary-frequency: I go a bit more often, as you do when pregnant. | Slightly more often.
  blood-in-stool: No, it definitely wasn't from the back passage. | No blood there.
  injury: No, I've had no fall or knock. | No injury.
  safety-at-home: I'm quite safe at home, thank you for asking. | Yes, I'm safe.
  bruising: No, I don't bruise or bleed easily. | No bleeding tendency.
  sleep: I was sleeping well until this morning. | Well enough.
  recent-food: I last ate at eight last night. | Nothing since supper.
  medical-history: I've no medical conditions. My smears have all been normal. | I'm healthy.
  blood-pressure: My blood pressure has been normal at every visit. | Always normal.
  diabetes: My sugar test was normal. | No diabetes.
  blood-exposure: I've never had a transfusion, but I'd accept one. I'm rhesus negative, and had the injection a month ago. | No transfusions. I'm rhesus negative.
  medication: I take only pregnancy vitamins. I had the routine injection a month ago, for being rhesus negative. | Vitamins, and the injection for being rhesus negative.
  supplements: I take a pregnancy multivitamin. | Just vitamins.
  blood-thinners: No, I'm not on aspirin or blood thinners. | None.
  allergies: I've no allergies. | None.
  family-history: Nothing runs in the family, and no bleeding disorders. | Nothing of note.
  smoking: I've never smoked. | I don't smoke.
  alcohol: I've had no alcohol since we started treatment. | None.
  recreational-drugs: No, I've never used drugs. | Never.
  diet: I eat a varied diet, with meat. | I eat well.
  occupation: I'm an architect, working from home. | An architect.
  living-situation: I live with my husband and our girls, in a village forty minutes away. | With my family, forty minutes from here.
  support: My husband works away in the week, and we don't know anyone here yet. | Not much, on weekdays.
  travel: I haven't been abroad during this pregnancy. | No travel.
  immunisation: I've had all the pregnancy vaccines. | Up to date.
  sexual-history: Only my husband, and not for two weeks. | Just my husband.
  driving: I drive, but I came by taxi. | Yes, though not today.
  waters: I don't think my waters have gone. It was all blood, with no clear fluid. | There's been no clear fluid.
  contractions: I've had no contractions or tightenings, and no pain at all. | No tightenings, and no pain at all.
  placenta-site: At twenty weeks they said the afterbirth was near the exit. The repeat scan got lost in the move. | It was near the exit, and nobody has looked since.
  blood-group: I'm rhesus negative. I had the routine injection a month ago. | Rhesus negative.
  amount: I lost about a cupful, bright red. It soaked my nightdress and one pad. | Roughly a cupful.

findings:
  painless:
    label: No pain or contractions
    weight: 3
    topics: [abdominal-pain, contractions]
    tells: [no pain at all]
    why: Painless bleeding after 20 weeks is praevia until a scan shows otherwise.
    question: Have you had any tummy pain?
    nudge: Ask whether anything hurts.
    direction: The two major causes of late bleeding differ most on this point.
  fresh:
    label: A cupful of fresh blood
    weight: 2
    topics: [vaginal-bleeding.character, vaginal-bleeding.severity, amount]
    tells: [bright red, cupful]
    why: Blood from the lower segment escapes at once, so it is fresh and matches her condition.
    question: What does the blood look like?
    nudge: Have her describe the colour and quantity.
    direction: Its appearance shows how far it has travelled.
  warning-bleeds:
    label: Two earlier small bleeds
    weight: 2
    topics: [vaginal-bleeding.previous-episodes]
    tells: [small bleeds]
    why: Warning bleeds tend to grow, and the next may be torrential.
    question: Have you had any bleeding like this before?
    nudge: Check whether today is the first time.
    direction: A pattern helps to predict what comes next.
  scan:
    label: Placenta near the cervix at 20 weeks, never rechecked
    weight: 3
    topics: [previous-care, placenta-site]
    tells: [near the exit]
    why: Most low placentas move clear, but hers has not been shown to.
    question: Have you had any scans, and what did they show?
    nudge: Her records are missing, so ask her what earlier scans showed.
    direction: It determines which examinations are safe.
  scars:
    label: Two previous caesareans
    weight: 2
    topics: [obstetric-history, surgery, admissions]
    tells: [caesarean]
    why: Scars raise the risk of both praevia and placenta accreta.
    question: Have you had any previous pregnancies?
    nudge: Ask how her other children were born.
    direction: Earlier births leave their mark on the uterus.
  gestation:
    label: Thirty-two weeks, after IVF
    weight: 1
    topics: [pregnancy, last-period]
    tells: [thirty-two weeks]
    why: The baby would benefit from steroids and from more time. IVF is a further risk factor.
    question: How many weeks pregnant are you?
    nudge: Establish the gestation.
    direction: You may have to weigh prematurity against bleeding.
  moving:
    label: Normal fetal movements
    weight: 1
    topics: [fetal-movements]
    tells: [kicking away]
    why: The blood lost is maternal, so the fetus is usually well, unlike in abruption or vasa praevia.
    question: Is the baby moving normally?
    nudge: Ask after the baby.
    direction: Some causes of bleeding harm the baby first, and others the mother.
  rhesus:
    label: RhD negative
    weight: 1
    topics: [medication, blood-exposure, blood-group]
    tells: [rhesus]
    why: A bleed needs further anti-D, regardless of routine prophylaxis.
    question: Are you on any medicines or injections?
    nudge: Ask what medicines she has been given in this pregnancy.
    direction: Any bleed can have consequences for a later baby.

examination:
  obstetric:
    finding: The uterus is soft and not tender, with no contractions. Fundal height 32 cm. The fetus lies transversely, with nothing in the pelvis. Fetal heart 142 a minute.
    required: A soft uterus with an abnormal lie suggests that something fills the lower segment.
    nudge: Feel the tone of the uterus and the lie of the baby.
  general:
    finding: Comfortable and warm, with slightly pale conjunctivae. A smear of fresh blood on her pad.
    required: Her colour and the pad show how much she has lost and whether it continues.
    nudge: Look at her colour, and at the pad.
  abdominal:
    finding: A soft gravid abdomen with a low transverse scar, which is not tender.
  pelvic:
    finding: The midwife stops you from examining digitally until the placental site is known. On gentle speculum, a little fresh blood lies at a closed, healthy cervix. No liquor.

values: {haemoglobin: 101, mcv: 84, fibrinogen: 4.4}

tests:
  ultrasound-obstetric:
    essential: It locates the placenta. The transvaginal route is safe and the most accurate.
    alternatives: [ultrasound-pelvis]
    nudge: Find out what lies where, before anyone examines her internally.
    report: A single live fetus of normal size, lying transversely. The placenta is posterior and completely covers the internal os. No clot behind it, and no sign of invasion at the scar. Normal fluid.
  ctg:
    essential: The fetus must be assessed once the mother is stable.
    nudge: Record the baby's heart rate for a while.
    report: Baseline 140 with normal variability and accelerations. No decelerations or contractions.
  group-and-save:
    essential: She may bleed again heavily, and her RhD group matters.
    alternatives: [crossmatch]
    nudge: Let the blood bank have a sample.
    report: Group A, RhD negative. Weak anti-D, in keeping with recent prophylaxis.
  fbc:
    essential: It gives a baseline and shows anaemia that should be treated before birth.
    nudge: Check her haemoglobin.
  ultrasound-pelvis:
    reasonable: A transvaginal scan defines the placental edge.
    report: Placental tissue extends right across the internal os. The cervix is long and closed.
    picture: none
  kleihauer:
    reasonable: It shows whether the standard dose of anti-D is enough.
    report: Fetal cells equal to a bleed of under 2 mL.
  mri-pelvis:
    reasonable: It can help later if invasion of the scar is suspected.
    report: A posterior placenta covers the cervix, with no invasion of the muscle.
  ct-abdomen-pelvis:
    inappropriate: It irradiates the fetus, and ultrasound is better.
    report: A transverse fetus, with the placenta lying over the cervix.
  cervical-screening:
    inappropriate: Her smears are up to date, and sampling could provoke bleeding.
  urinalysis:
    reasonable: It is part of any antenatal assessment.
    report: Blood +, in a sample taken after vaginal bleeding. Protein, leucocytes and nitrites negative.
reasonableTests: [crossmatch, fibrinogen, ferritin, high-vaginal-swab, urine-culture, iron-studies]

diagnosis:
  title: Placenta praevia
  code: O44
  synonyms: [placenta previa, praevia, previa, major placenta praevia, low-lying placenta, complete placenta praevia]
  for:
    finding.painless: Painless bleeding
    finding.scan: A low placenta at 20 weeks
    exam.obstetric: Soft uterus and transverse lie
    test.ultrasound-obstetric: The placenta covers the os

rivals:
  - title: Placental abruption
    for: {finding.gestation: Third-trimester bleeding}
    against: {finding.painless: No pain, exam.obstetric: A soft uterus, test.ctg: Normal trace}
  - title: Vasa praevia
    for: {finding.painless: Painless bleeding after IVF}
    against: {finding.moving: A well fetus, answer.genital-symptoms: Membranes intact}
  - title: Cervical ectropion
    for: {finding.warning-bleeds: Repeated small bleeds}
    against: {finding.fresh: Too much blood, exam.pelvic: A healthy cervix}

management:
  actions:
    admit:
      label: Admit under the obstetricians, with IV access
      weight: 1
      wordings: [admit, IV access, cannula, senior obstetrician]
    no-fingers:
      label: Avoid digital examination and intercourse
      weight: 2
      wordings: [avoid vaginal examination, avoid digital examination, avoid intercourse, pelvic rest, avoid sex]
    steroids:
      label: Offer corticosteroids for the baby's lungs
      weight: 3
      wordings: [steroids, corticosteroids, betamethasone, dexamethasone]
    anti-d:
      label: Give anti-D
      weight: 2
      wordings: [anti-D, RhD immunoglobulin, Rhogam, rhesus prophylaxis]
    birth:
      label: Plan a caesarean birth, sooner if she bleeds heavily
      weight: 3
      wordings: [caesarean, C-section, LSCS, elective section]
    blood:
      label: Keep blood available and treat anaemia
      weight: 2
      wordings: [crossmatch, group and save, blood available, oral iron, transfuse if needed]
  harmful:
    digital:
      label: A digital vaginal examination or sweep
      penalty: 3
      why: A finger through the cervix can cause torrential bleeding.
      wordings: [digital vaginal examination, bimanual examination, membrane sweep]
    labour:
      label: Inducing labour
      penalty: 3
      why: The placenta blocks the way, and would tear as the cervix opened.
      wordings: [induce labour, induction of labour, artificial rupture of membranes]
  modelPlan: Admit under a senior obstetrician, with IV access, pad checks and fetal monitoring. Avoid vaginal examination and avoid intercourse. Crossmatch and start oral iron. Give anti-D, guided by a Kleihauer test. Offer corticosteroids and tell the neonatal team. Plan a consultant-led caesarean at 34 to 36 weeks, or at once for heavy bleeding or fetal compromise.

hints:
  thinking:
    - needs: []
      leadsTo: finding.painless
      text: She looks well, but late bleeding is never trivial. Begin with whether the uterus is hurting or tightening.
    - needs: [finding.painless]
      leadsTo: finding.scan
      text: A bleed without pain shortens the list. Her earlier antenatal checks may shorten it further.
    - needs: [finding.painless]
      leadsTo: test.ultrasound-obstetric
      text: With a bleed that does not hurt, look with a probe before anyone feels with a finger.
  historyDone: The bleeds are fresh, unprovoked and growing, the baby is well and the uterus is scarred. One follow-up never happened.
  examinationDone: The uterus is relaxed and the baby has not entered the pelvis. Ask what might be in the way.
  investigationsDone: The scan shows what lies between the baby and the birth canal. Note her blood group too.

teaching: Painless, fresh bleeding with a soft uterus and a high or abnormal presentation is placenta praevia until scanned. Never examine digitally before the placental site is known. Earlier caesareans and IVF raise the risk, and a placenta over a scar may be invasive. Admit, keep blood ready, give anti-D if she is RhD negative and steroids if preterm, and plan a caesarean.

format: 1
id: sofia-kendrick
title: A headache that won't shift
specialty: Obstetrics and gynaecology
difficulty: 2
presentation: headache
hintPool: 4

patient: {name: Sofia Kendrick, age: 36, sex: female, manner: anxious, pregnant: true}
setting: Maternity triage, 17:50
briefing: She is 35 weeks pregnant, and rang the midwives about a headache. She is clutching her notes and watching your face.
vitals: {heartRate: 88, bloodPressure: 168/112, respiratoryRate: 18, oxygenSaturation: 98, temperature: 36.8}

topics:
  labour:
    name: Contractions and waters
    examples: [Are you having any contractions?, Have your waters broken?, Any tightenings or leaking fluid?]

symptoms:
  headache:
    answer: Yes, I've a horrible headache. Is that bad? | My head's really hurting.
    onset: Since yesterday morning. | A day and a half.
    onset-speed: It built up slowly through the day. | Gradually, not all at once.
    trigger: I wasn't doing anything, just sorting baby clothes. | I was resting at home.
    site: Right across the front. | My forehead, both sides.
    radiation: It doesn't go anywhere else. | It stays at the front.
    character: Pounding, and tight. | A heavy pounding.
    severity: Eight out of ten now. | About eight.
    timing: It's constant. It was still there when I woke. | It never goes.
    progression: It's worse this afternoon. That's why I rang. | It keeps getting worse.
    aggravating: Moving about, a bit. | Being up and about.
    relieving: Nothing helps, not even sleep. | Nothing at all.
    positional: It's the same lying or sitting. | Position doesn't change it.
    treatments-tried: I've had paracetamol every six hours, and it hasn't touched it. That is safe, isn't it? | Paracetamol hasn't touched it.
    previous-episodes: No, I've never had one like this, and I don't get migraines. | Never before.
  visual-phenomena:
    answer: I keep seeing little sparkles, like flashing lights. What does that mean? | There are sparkles in front of my eyes.
    onset: Since lunchtime. | About five hours.
    timing: They keep coming and going, in both eyes. | On and off.
  vision:
    answer: It's a bit blurry, and there are sparkles. | Blurry, with sparkles.
    onset: Since lunchtime today. | This afternoon.
  abdominal-pain:
    answer: I've a pain under my ribs, on the right. I thought it was the baby's foot. | It hurts under my ribs.
    onset: Since this morning. | About eight hours.
    site: High up, in the middle and to the right. | Top right.
    character: A steady ache. It isn't like tightenings. | Constant and aching.
    severity: Five out of ten. | About five.
    treatments-tried: Gaviscon did nothing. | Only Gaviscon.
  heartburn:
    answer: I thought the pain under my ribs was indigestion, but Gaviscon didn't help. | Just that pain under my ribs.
    onset: This morning. | Today.
  facial-swelling:
    answer: My face has gone puffy, and I can't get my rings off. | I'm puffy in the face and hands.
    onset: Over three days. | Since the weekend.
  leg-swelling:
    answer: Both my ankles have ballooned, and my face and hands are puffy too. | My ankles are huge, and my face is puffy.
    onset: A little for weeks, but suddenly much more in three days. | Much worse these three days.
  nausea-vomiting:
    answer: I feel sick, and I haven't since the early weeks. Nothing's come up. | I'm nauseous again.
    onset: Since this morning. | Today.
  weight-change:
    answer: I've put on three kilos in a week. That can't be right, can it? | Three kilos in a week.
    onset: Since last week. | Just this week.

answers:
  complaint: I've a headache that won't shift, and the midwife said to come straight in. | It's this headache. They told me to come.
  tell-more: I just don't feel right. I keep telling myself it's nothing. | Something feels wrong, and I can't explain it.
  cough: No, I haven't got a cough. | I'm not coughing.
  ideas: I hoped I was only tired, or hadn't drunk enough. | Tiredness, I hoped.
  concerns: The baby. Please just tell me she's all right. | I'm terrified for the baby.
  expectations: I want to hear her heartbeat. | Please check the baby.
  impact: I've had to lie down all day. | I can't do a thing.
  pregnancy: I'm 35 weeks, with one baby. The scans were normal and the placenta's high. | Thirty-five weeks, and all fine until now.
  obstetric-history: This is my first pregnancy. It took us three years. | It's my first pregnancy.
  fetal-movements: She's been kicking as much as ever, thank goodness. | She's kicking normally.
  vaginal-bleeding: No, there's been no bleeding. | Not a spot.
  genital-symptoms: No discharge, and my waters haven't gone. | No leaking.
  last-period: My last period was 35 weeks ago, in May. | Back in May.
  periods: My periods were regular before this. | They were always regular.
  contraception: We weren't using anything. We were trying. | None, this was planned.
  seizure: No, I haven't had a fit. Could I? | No fits.
  confusion: I'm not confused, only frightened. | My head's clear.
  weakness: No weakness anywhere. | Everything works.
  neck-stiffness: My neck's fine. | It isn't stiff.
  fever: No, I've no temperature. | No fever.
  breathlessness: I'm no more breathless than usual with the bump. | My breathing's all right.
  itch: No, I'm not itchy. | No itching.
  urinary: I've been weeing a bit less today, I think. It doesn't sting. | Perhaps a little less than usual.
  urine-flow: I've passed a bit less than usual today. | A little less.
  urine-appearance: My wee's looked frothy this week. | It's a bit frothy.
  local-swelling: Nothing's red or hot. I'm just puffy, in my hands and face. | Only puffy all over.
  appetite: I haven't wanted to eat today. | I'm off my food.
  sleep: I slept badly last night, with my head. | Not well.
  anxiety: I'm a worrier, but never like today. | I'm very anxious right now.
  medical-history: I've no medical problems. | I've always been well.
  blood-pressure: My blood pressure's always been normal. It was 112 over 70 at booking. | It was normal at booking.
  diabetes: My sugar test at 26 weeks was normal. | No diabetes.
  previous-care: The midwife saw me at 31 weeks and all was well. I missed last week's check because of the snow. | My last check was four weeks ago.
  surgery: I've had no operations. | None.
  medication: I'm not prescribed anything. | No regular medicines.
  blood-thinners: No, nobody put me on aspirin. Should they have? | No aspirin or injections.
  supplements: Pregnancy vitamins, and paracetamol since yesterday. | Vitamins and paracetamol.
  lung-history: No, I've never had asthma. | No asthma.
  allergies: I've no allergies. | None.
  family-history: Mum had me early because her blood pressure shot up. She called it toxaemia. | Mum's blood pressure shot up when she was expecting me.
  smoking: I've never smoked. | No, never.
  alcohol: I've had no alcohol since we started trying. | None at all.
  recreational-drugs: I've never taken drugs. | Never.
  occupation: I'm a dental hygienist. I've just started my leave. | A hygienist, on maternity leave.
  living-situation: I live with my husband. He's parking the car. | With my husband.
  support: My husband's wonderful, and Mum's close by. | I've lots of help.
  recent-food: I had half a sandwich at noon. | Nothing since midday.
  diet: I've been so careful with what I eat. | Very healthy.
  travel: I haven't travelled at all. | No trips.
  immunisation: I've had the whooping cough, flu and RSV jabs. | All the pregnancy ones.
  driving: I do drive, but I didn't dare today. | Not today.
  sexual-history: Only my husband. | Just him.
  labour: I've had no tightenings, and my waters haven't gone. It's too early, isn't it? | No contractions, and no leaking.
  fatigue: I'm tired, but I have been for weeks, with the bump. | Tired, like anyone this far along.

findings:
  visual:
    label: Flashing lights in her vision
    weight: 3
    topics: [visual-phenomena, vision]
    tells: [sparkles]
    why: Visual disturbance shows cerebral involvement and warns of a seizure.
    question: Have you had any problems with your vision?
    nudge: Ask about her eyes.
    direction: It tells you whether her brain is being affected.
  epigastric:
    label: Pain below the ribs
    weight: 3
    topics: [abdominal-pain, heartburn]
    tells: [under my ribs]
    why: A swollen liver stretches its capsule, and may herald HELLP syndrome.
    question: Have you had any pain in your tummy?
    nudge: Ask about any discomfort in her abdomen.
    direction: In late pregnancy a headache may be one part of an illness of several organs.
  oedema:
    label: Sudden swelling of the face and hands
    weight: 2
    topics: [facial-swelling, leg-swelling, local-swelling]
    tells: [puffy]
    why: Ankle swelling is usual in pregnancy, but rapid swelling of the face and hands is not.
    question: Have you noticed any swelling of your face?
    nudge: Ask about swelling, and where it is.
    direction: Where fluid gathers, and how fast, separates the normal from the abnormal.
  first:
    label: First pregnancy
    weight: 1
    topics: [obstetric-history]
    tells: [first pregnancy]
    why: A first pregnancy is a risk factor.
    question: Have you been pregnant before?
    nudge: Take her obstetric history.
    direction: Parity alters the risk of several complications.
  family:
    label: Her mother was delivered early for high blood pressure
    weight: 1
    topics: [family-history]
    tells: [shot up]
    why: An affected mother roughly trebles the risk. With a first pregnancy, it should have prompted aspirin.
    question: Do any illnesses run in your family?
    nudge: Ask about the women in her family.
    direction: Some complications repeat down the generations.
  baseline:
    label: Normal blood pressure at booking
    weight: 2
    topics: [blood-pressure]
    tells: [at booking]
    why: Hypertension that is new after 20 weeks is not chronic hypertension.
    question: Have you ever had high blood pressure?
    nudge: Find out what her blood pressure usually is.
    direction: Today's reading means more beside an earlier one.
  movements:
    label: Fetal movements are normal
    weight: 2
    topics: [fetal-movements]
    tells: [kicking]
    why: The placenta is the source of the disease, so the baby is at risk too.
    question: Is the baby moving normally?
    nudge: You have two patients. Ask about the other.
    direction: A mother's account is the first test of fetal health.

examination:
  limb-neurology:
    finding: Power and sensation normal. Reflexes very brisk throughout, with four beats of clonus at each ankle.
    required: Clonus shows cerebral irritability and the risk of a seizure.
    nudge: Test her reflexes, and dorsiflex each ankle briskly.
  abdominal:
    finding: Tender in the epigastrium and right upper quadrant, with no guarding. Murphy's sign negative.
    required: Liver tenderness is a severe feature.
    nudge: Feel her upper abdomen, above the uterus.
  obstetric:
    finding: Fundal height 32 cm. The uterus is soft and not tender, with no contractions. Cephalic. Fetal heart 142.
    required: It assesses growth and looks for abruption.
    nudge: Measure the bump and listen in.
  general: {finding: "Anxious, with swollen eyelids and fingers. No jaundice or pallor."}
  legs: {finding: "Pitting oedema to both knees. Calves soft, equal and not tender."}
  cardiovascular: {finding: Pulse regular. JVP not raised. Heart sounds normal. Pitting oedema to the knees.}
  eyes: {finding: Acuity 6/9 in both eyes. Narrowed retinal arterioles. No disc swelling or haemorrhage.}

values: {urine-pcr: 186, platelets: 128, alt: 68, creatinine: 92, urate: 440, albumin: 26, haemoglobin: 128, ldh: 290}

tests:
  urinalysis:
    essential: Proteinuria with new hypertension makes the diagnosis.
    alternatives: [urine-pcr, urine-acr]
    nudge: Test her urine.
    report: Protein 3+. Blood, leucocytes and nitrites negative.
  fbc:
    essential: Falling platelets warn of HELLP syndrome and affect anaesthesia.
    nudge: Check her platelets.
  lft:
    essential: Raised transaminases show liver involvement.
    nudge: See whether her liver is affected.
  urea-electrolytes:
    essential: A creatinine of 90 or more is kidney injury in pregnancy.
    nudge: Check her kidney function against the ranges for pregnancy.
  ctg:
    essential: The baby's condition helps to decide when to deliver.
    alternatives: [ultrasound-obstetric]
    nudge: Put the baby on a monitor.
    report: Baseline 140, with normal variability and accelerations. No decelerations or contractions.
  ultrasound-obstetric:
    reasonable: It assesses growth and placental function.
    report: A single cephalic fetus on the 8th centile. Fluid low-normal. Umbilical artery resistance raised, with forward diastolic flow. No retroplacental clot.
  plgf:
    reasonable: It supports placental disease, though it adds little when the picture is this clear.
    report: Very low, at under 12 pg/mL.
  lying-standing-bp:
    reasonable: Repeating the reading confirms it.
    report: Lying 166/110. Standing 168/112.
  ambulatory-bp:
    inappropriate: Severe hypertension needs treating now.
    report: Abandoned after repeated readings above 160/110.
  ct-head:
    inappropriate: With no focal sign or seizure, it only delays treatment.
  lumbar-puncture:
    inappropriate: Nothing suggests infection or a bleed.
  dilated-fundoscopy:
    reasonable: Her visual symptoms deserve a look at the retina.
    report: Narrowed arterioles. No haemorrhage, detachment or disc swelling.
reasonableTests: [urine-pcr, urine-acr, urate, ldh, blood-film, group-and-save, fibrinogen, ast, urine-culture, haptoglobin, amylase, bile-acids, ultrasound-abdomen, crossmatch, lipase, split-bilirubin, reticulocytes]

diagnosis:
  title: Pre-eclampsia
  code: O14.9
  synonyms: [severe pre-eclampsia, pre-eclampsia with severe features, pre-eclamptic toxaemia, PET, imminent eclampsia]
  giveaways: [eclampsia, HELLP, toxaemia]
  for:
    finding.baseline: New hypertension
    finding.visual: Visual disturbance
    exam.limb-neurology: Clonus
    test.urinalysis: Heavy proteinuria

rivals:
  - title: Migraine
    for: {finding.visual: Flashing lights with headache}
    against: {test.urinalysis: Proteinuria, finding.epigastric: Liver pain}
  - title: Gestational hypertension
    for: {finding.baseline: Hypertension new in pregnancy}
    against: {test.urinalysis: Proteinuria, test.lft: Organ dysfunction}
  - title: Cerebral venous sinus thrombosis
    for: {briefing: A persistent headache in pregnancy}
    against: {exam.eyes: No papilloedema, finding.oedema: A systemic illness}

management:
  actions:
    pressure:
      label: Lower her blood pressure now
      weight: 3
      wordings: [labetalol, nifedipine, hydralazine, antihypertensive]
    magnesium:
      label: Give magnesium sulfate to prevent seizures
      weight: 3
      wordings: [magnesium, MgSO4, mag sulph, seizure prophylaxis]
    birth:
      label: Plan birth once she is stable
      weight: 3
      wordings: [delivery, deliver, induction, caesarean, expedite birth]
    senior:
      label: Admit under the senior obstetrician and anaesthetist
      weight: 2
      wordings: [admit, labour ward, obstetrician, obstetric registrar, anaesthetist, HDU]
    fluids:
      label: Restrict fluids and measure output
      weight: 1
      wordings: [fluid restriction, restrict fluids, fluid balance, urine output]
    baby:
      label: Monitor the baby and prepare for a preterm birth
      weight: 1
      wordings: [CTG, fetal monitoring, neonatal team, antenatal steroids]
  harmful:
    ace:
      label: Giving an ACE inhibitor before birth
      penalty: 2
      why: It damages the fetal kidneys.
      wordings: [ramipril, lisinopril, losartan]
    bolus:
      label: Loading her with fluid
      penalty: 2
      why: Leaking capillaries make pulmonary oedema likely.
      wordings: [aggressive fluids, fluid resuscitation, fluid challenge]
    home:
      label: Sending her home
      penalty: 3
      why: She is at immediate risk of a seizure or stroke.
      wordings: [discharge home, send home]
  modelPlan: Admit to the labour ward with the consultant obstetrician and anaesthetist. Labetalol now, aiming for 135/85. Magnesium sulfate 4 g IV and then an infusion, watching reflexes and breathing. Restrict fluids to 80 ml an hour and measure urine output. Continuous CTG, repeat bloods and alert the neonatal team. Plan delivery once she is stable.

hints:
  thinking:
    - needs: []
      leadsTo: finding.baseline
      text: Read her observations again, then find out whether those numbers are usual for her.
    - needs: [finding.baseline]
      leadsTo: finding.visual
      text: A new rise late in pregnancy can injure several organs. Ask about each, starting with the eyes.
    - needs: [finding.baseline]
      leadsTo: test.urinalysis
      text: One bedside test separates a high reading alone from a disease of the whole circulation.
  historyDone: Her brain, her liver and her small vessels have all complained within three days. Look for one cause particular to pregnancy.
  examinationDone: Those reflexes show an irritable brain. Consider what may happen next, and how to prevent it.
  investigationsDone: Kidneys, liver and platelets are all involved, and the baby is coping for now. That grades the illness as well as naming it.

teaching: Any headache after 20 weeks needs a blood pressure and a urine test. Visual symptoms, pain below the ribs and clonus are severe features. Treat a pressure of 160/110 at once, give magnesium sulfate, restrict fluids, and plan birth when the mother is stable. She should be offered aspirin from 12 weeks in any future pregnancy.

format: 1
id: harold-quinlan
title: Muddled and not right today
specialty: Care of the elderly
difficulty: 1
presentation: confusion
hintPool: 3

patient: {name: Harold Quinlan, age: 80, sex: male, manner: chatty, speaker: {name: Mei Quinlan, relation: wife}}
setting: Emergency department, 12:15
briefing: Driven in by a neighbour, with his wife. He has just been put on a trolley and nothing has been done yet beyond his observations. He is awake but talking nonsense.
vitals: {heartRate: 102, bloodPressure: 152/78, respiratoryRate: 18, oxygenSaturation: 97, temperature: 36.0, gcs: 14}

topics:
  usual-self:
    name: What he is usually like
    examples: [What is he normally like?, What's his baseline?, What was he like before this?, How is he usually?]

symptoms:
  confusion:
    answer: Oh, he's completely muddled. He tried to put his slippers on his hands. | Yes, he's all mixed up.
    onset: About eleven, just as my programme was starting. | A bit over an hour ago.
    onset-speed: Quite quickly, over a quarter of an hour. He was doing the seed order before that. | Within about fifteen minutes.
    trigger: He was only sitting at the table. Mind you, he'd had no breakfast. | Nothing, except he'd had no breakfast.
    character: He's rambling, and snappy with it, and Harold is never snappy. | Talking rubbish and irritable.
    severity: He didn't know our neighbour, and we've had him next door for thirty years. | Very muddled.
    timing: It's not let up since it began. | It's been constant.
    progression: He's getting more dozy, I think. | A bit worse.
    aggravating: Nothing that I can see. | I couldn't say anything does.
    relieving: Nothing so far. | Nothing's helped.
    treatments-tried: I've given him nothing. They say not to, don't they, if it's a stroke. | Nothing at all.
    previous-episodes: He had a little turn yesterday before tea, but it passed off after a custard cream. | One yesterday, which went after a custard cream.
  sweating:
    answer: He's wringing wet, and cold with it. I had to change his shirt. | Wringing wet.
    onset: Just before he went muddled. | About eleven.
  tremor:
    answer: His hands were all of a tremble. He rattled his cup. | He's been trembling.
    onset: Since about eleven. | This morning.
  colour-change:
    answer: He's gone ever so pale. | Pale as milk.
    onset: This last hour. | Since eleven.
  speech:
    answer: He's a bit slurry, as if he'd had a few. | Slightly slurred.
    onset: Since he went muddled. | This last hour.
  balance:
    answer: He was wobbly getting to the car. It took two of us. | He's unsteady.
    onset: Only this morning. | The past hour.
  appetite:
    answer: He's eaten next to nothing for three days, and no breakfast today. | Next to nothing, and no breakfast.
    onset: Three days. | Since he was poorly.
  diarrhoea:
    answer: He had the runs for two days. It stopped yesterday. | The runs, but it's over now.
    onset: It began three days ago. | Three days back.
    timing: Four or five times a day, while it lasted. | Several times a day.
  bowel-habit:
    answer: He had the runs for two days, but he's not been since yesterday. | The runs, until yesterday.
    onset: Three days ago. | Earlier this week.
  fatigue:
    answer: He's been washed out this week. | Rather tired.
    onset: Three days. | A few days.

answers:
  complaint: He's not right at all, doctor. Fifty-four years I've known him and he's never talked such nonsense. | He's gone all muddled this morning.
  tell-more: I said, Harold, are you having me on? And he looked straight through me. So I ran next door. | He just went peculiar, right in front of me.
  ideas: It's a stroke, isn't it? I've seen the advert. | I thought a stroke.
  concerns: I couldn't manage him if he stayed like this. | That he won't come right.
  expectations: Just get him back to himself, please. | Whatever will bring him round.
  impact: He can't even do up a button. | He can't do anything for himself.
  weakness: His face is straight and he lifted both arms. I did the test from the advert. | Both arms work, and no droop.
  movement: He can move both arms and legs. | Both arms and legs move.
  seizure: He's not had a fit. | No fits.
  fainting: He hasn't passed out. | He's stayed awake.
  injury: He hasn't fallen or bumped his head. | No falls.
  headache: He's not mentioned a headache. | No headache.
  fever: He's had no fever. | No temperature.
  chest-pain: He's had no chest pain. | Nothing in his chest.
  palpitations: He did say his heart was going, just before. | He felt it thumping.
  cough: He's no cough. | His chest's clear.
  urinary: He's been going a bit less, but it doesn't sting. | A little less than usual.
  urine-flow: He's passing a bit less, with no straining. | Slightly less.
  nausea-vomiting: He felt sick earlier in the week, but he wasn't. | No vomiting.
  blood-in-stool: There was no blood in it. | No blood.
  memory: His memory's marvellous as a rule. He knows every bus route in the county. | Normally very good.
  concentration: He can't attend to a thing just now. | Not today.
  exercise-tolerance: He walks to the allotment most days, half a mile. Not today. | Half a mile, normally.
  self-harm: He'd never harm himself. His tablet box is just as it should be. | No, never.
  fluid-intake: He's had a few cups of tea a day, without sugar. | Less than he should.
  recent-illness: He had the runs this week, caught from our great-grandson. | A bug, with the runs.
  sick-contacts: Our great-grandson had an upset tummy last weekend. | Only the little one.
  recent-food: He had no breakfast, and just half a bowl of broth last night. | No breakfast at all.
  medical-history: He has type 2 diabetes and blood pressure, and they say his kidneys are a bit slow. | Diabetes, blood pressure and slow kidneys.
  diabetes: He's had diabetes for fifteen years, on tablets. The nurse said his last result was almost too good. We've no meter. | Type 2 diabetes, very tightly controlled.
  blood-pressure: His blood pressure's treated. | Yes, he has a tablet for it.
  cholesterol: He's on a statin for his cholesterol. | It's treated.
  heart-history: He's never had a stroke or heart trouble. | None.
  surgery: He had a new knee at seventy-two. | Just his knee.
  admissions: Only for his knee. | The once.
  medication: Gliclazide twice a day and metformin for his diabetes, then ramipril and a statin. No insulin. | Gliclazide, metformin, ramipril and atorvastatin.
  adherence: I've made sure he had every tablet, poorly or not, the gliclazide at eight this morning too. | He's had them all, gliclazide included.
  medication-changes: Nothing's been changed for a year. | No changes.
  previous-care: He saw the nurse two months ago. Nobody since. | Only his usual check.
  allergies: He's not allergic to anything. | No allergies.
  family-history: His mother had a stroke at ninety. | Only his mother's stroke.
  smoking: He gave up in 1980. | He doesn't smoke.
  alcohol: He has a half of bitter on Fridays, and none this week. | Hardly any.
  recreational-drugs: Harold? No, never. | No drugs.
  occupation: He's retired. He was a bus inspector. | Retired from the buses.
  living-situation: It's the two of us, in a bungalow. | He lives with me.
  support: We manage by ourselves, and our daughter pops in. | No carers.
  diet: Three meals a day as a rule, but he's hardly eaten this week, and he had no breakfast today. | He usually eats well, just not these last few days.
  driving: He still drives us to the shops. | Yes, locally.
  travel: We've not been abroad for years. | No travel.
  immunisation: He has all his jabs. | Up to date.
  sexual-history: It's only ever been the two of us. | Just me.
  caffeine: He has four or five cups of tea a day, and never coffee. | Just his tea.
  usual-self: Oh, he's normally sharp as a tack. He was doing the seed order at half past ten. | He's all there as a rule, and does everything for himself.

findings:
  diabetes:
    label: Has diabetes
    weight: 2
    topics: [medical-history, diabetes, medication]
    tells: [diabetes]
    why: In anyone treated for diabetes, altered behaviour is a low glucose until measured.
    question: Does he have any medical conditions?
    nudge: Ask what conditions he has.
    direction: A known illness, or its treatment, is the likeliest cause of a sudden change.
  sulfonylurea:
    label: Takes gliclazide
    weight: 3
    topics: [medication, adherence]
    tells: [gliclazide]
    why: A sulfonylurea releases insulin whether or not he eats, and acts for longer when the kidneys are impaired.
    question: What medicines does he take?
    nudge: Get the names of his tablets.
    direction: Some tablets are safe only while daily life carries on as normal.
  fasting:
    label: Has had no breakfast
    weight: 3
    topics: [appetite, recent-food, confusion.trigger, diet]
    tells: [no breakfast]
    why: The same dose with no food is the usual precipitant.
    question: When did he last eat?
    nudge: Ask about his meals over the last few days.
    direction: What has gone in, or not, matters as much as what he takes.
  sweating:
    label: Profuse cold sweat
    weight: 2
    topics: [sweating]
    tells: [wringing]
    why: Adrenergic symptoms are not a feature of stroke.
    question: Has he been sweaty?
    nudge: Ask whether he has been clammy.
    direction: The body's alarm response accompanies some causes of confusion and not others.
  earlier:
    label: A turn yesterday that cleared with food
    weight: 2
    topics: [confusion.previous-episodes]
    tells: [custard cream]
    why: Relief by carbohydrate is part of Whipple's triad.
    question: Has this happened before?
    nudge: Ask about any similar turns.
    direction: If it has happened before, how it ended is a clue to the cause.
  illness:
    label: Recent diarrhoeal illness
    weight: 1
    topics: [recent-illness, diarrhoea, bowel-habit]
    tells: [the runs]
    why: It cut his intake and injured his kidneys, and he had no sick-day rules.
    question: Has he been unwell recently?
    nudge: Ask how he was earlier in the week.
    direction: In an older person, a minor illness can upset a settled routine.
  no-focal:
    label: No limb or facial weakness
    weight: 1
    topics: [weakness, movement]
    tells: [both arms]
    why: It makes stroke less likely, though a low glucose can cause focal signs too.
    question: Has he had any weakness of his face or limbs?
    nudge: Ask about his face and limbs.
    direction: His wife fears one diagnosis, so look for its main sign.

examination:
  general:
    finding: Pale, drenched in sweat and tremulous. Airway clear. He can sit up and swallow safely.
    required: Autonomic signs suggest the cause, and a safe swallow decides the route of treatment.
    nudge: Look at him and feel his skin.
  cognition:
    finding: GCS 14 (E4 V4 M6). Disoriented, irritable and inattentive, with slightly slurred speech. Follows simple commands.
    required: It gives a baseline from which to confirm full recovery.
    nudge: Record his conscious level.
  limb-neurology:
    finding: Power and reflexes symmetrical, apart from absent ankle jerks. Fine tremor of both hands. No drift. Plantars downgoing.
    required: It looks for a stroke.
    nudge: Check quickly for a weak side.
  hydration: {finding: Dry tongue. Skin cool and wet. Capillary refill 2 seconds.}
  gait: {finding: Too unsteady to walk alone. Clumsy with both hands. No nystagmus.}
  mental-state: {finding: Irritable and rambling. No hallucinations. No insight.}
  cranial-nerves: {finding: Pupils equal and reactive. Face symmetrical. Eye movements full. Mild slurring of speech.}
  joints: {finding: A well-healed right knee replacement. No hot or swollen joint.}

values: {glucose: 2.1, hba1c: 42, urea: 13.2, creatinine: 158, potassium: 4.2, lactate: 1.7, haemoglobin: 134, urine-acr: 6.4}

tests:
  capillary-glucose:
    essential: It gives the diagnosis in seconds.
    alternatives: [glucose, vbg]
    nudge: One finger-prick comes before everything else.
  urea-electrolytes:
    essential: Impaired kidneys prolong the drug's action and make metformin unsafe.
    nudge: Check the organs that clear his tablets.
  delirium-screen:
    reasonable: It records his state, but treatment comes first.
    report: 4AT score 8.
  cognitive-test:
    inappropriate: It means nothing until he has been treated.
    report: He cannot attend to the questions.
  ct-head:
    inappropriate: It is needed only if he fails to recover once treated, and the delay harms his brain.
  lumbar-puncture:
    inappropriate: He has no fever or meningism, and a bedside test explains everything.
  knee-xray:
    inappropriate: His knee has no bearing on this.
    report: A well-seated right knee replacement.
    picture: none
reasonableTests: [chest-xray, troponin, capillary-ketones, cortisol, urine-culture, blood-cultures, stool-culture, ethanol-level, bladder-scan]

diagnosis:
  title: Hypoglycaemia
  code: E16.2
  synonyms: [hypo, sulfonylurea-induced hypoglycaemia, gliclazide-induced hypoglycaemia, drug-induced hypoglycaemia, low blood sugar, low blood glucose, hypoglycaemic episode]
  giveaways: [neuroglycopenia]
  for:
    finding.sulfonylurea: Gliclazide
    finding.fasting: No food
    finding.sweating: Sweating and tremor
    test.capillary-glucose: Glucose 2.1

rivals:
  - title: Ischaemic stroke
    for: {answer.speech: Rapid onset with slurred speech}
    against: {finding.no-focal: No weakness, finding.earlier: An earlier turn cleared with food}
  - title: Hyponatraemia
    for: {finding.illness: Confusion after diarrhoea}
    against: {answer.confusion.onset-speed: Onset in minutes, test.urea-electrolytes: Normal sodium}
  - title: Sepsis
    for: {exam.general: Sweaty and confused}
    against: {answer.fever: No fever, test.crp: Normal CRP}

management:
  actions:
    glucose:
      label: Give fast-acting glucose at once
      weight: 3
      wordings: [give glucose, oral glucose, IV glucose, dextrose, glucose gel, Glucogel, 10% glucose, fruit juice]
    stop:
      label: Stop the gliclazide
      weight: 3
      wordings: [stop gliclazide, stop sulfonylurea, stop sulphonylurea, stop diabetes medication, stop hypoglycaemics]
    recheck:
      label: Recheck in 10 to 15 minutes, then regularly
      weight: 2
      wordings: [recheck glucose, repeat glucose, monitor glucose, hourly BMs, repeat BM, glucose monitoring]
    starch:
      label: Follow with long-acting carbohydrate
      weight: 1
      wordings: [long-acting carbohydrate, toast, biscuits, starchy snack, complex carbohydrate]
    admit:
      label: Admit for at least 24 hours, since it may recur
      weight: 2
      wordings: [admit, admission, observe overnight, observe 24 hours]
    kidneys:
      label: Rehydrate, and pause metformin and ramipril
      weight: 1
      wordings: [hold metformin, hold ramipril, IV fluids, rehydrate]
    educate:
      label: Relax his target, and teach sick-day and driving rules
      weight: 1
      wordings: [sick day rules, diabetes team, diabetes nurse, DVLA, driving advice]
  harmful:
    insulin:
      label: Giving insulin
      penalty: 3
      why: It would deepen the hypoglycaemia.
      wordings: [give insulin, insulin infusion, sliding scale]
    lysis:
      label: Thrombolysis
      penalty: 3
      why: This is a stroke mimic.
      wordings: [thrombolysis, alteplase, tenecteplase]
    discharge:
      label: Discharging him once he wakes up
      penalty: 2
      why: Gliclazide will act for many more hours.
      wordings: [send home, discharge home today, discharge once recovered]
  modelPlan: Give 15 to 20 g of oral glucose now, or IV 10% glucose if he cannot take it. Recheck glucose in 10 to 15 minutes and repeat until above 4, then give toast. Stop gliclazide. Admit for at least 24 hours with hourly checks, and a glucose infusion if it falls again. Hold metformin and ramipril, and rehydrate. The diabetes team should relax his target and teach sick day rules, with driving advice.

hints:
  thinking:
    - {needs: [], leadsTo: finding.diabetes, text: "Confusion that arrives in minutes has few causes. His past illnesses will tell you which to check first."}
    - {needs: [finding.diabetes], leadsTo: finding.sulfonylurea, text: "How that condition is treated matters, because only some of its drugs can overshoot."}
    - {needs: [finding.sweating], leadsTo: test.capillary-glucose, text: "His body is sounding an alarm while his brain slows. Check its fuel before you think of a scan."}
  historyDone: His tablets carried on while his meals stopped, and yesterday a biscuit cured him.
  examinationDone: He is pale, wet and shaking, with no weak side. That is adrenaline responding to something.
  investigationsDone: One number explains the confusion. The kidney results explain why it may come back after you fix it.

teaching: Measure the glucose in everyone who is confused, fitting or seems to have had a stroke. Hypoglycaemia from a sulfonylurea recurs for a day or more, especially with kidney injury, so admit. Glucagon works poorly in the starved and after sulfonylureas. An HbA1c of 42 at 80 on gliclazide is overtreatment.

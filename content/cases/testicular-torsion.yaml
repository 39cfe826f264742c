format: 1
id: zain-hollis
title: Pain down below
specialty: Surgery
difficulty: 1
presentation: scrotal-pain
hintPool: 3
patient: {name: Zain Hollis, age: 16, sex: male, manner: guarded}
setting: Emergency department, 07:15
briefing: Brought in by his father, who has stepped outside at Zain's request. He walked in slowly with his legs apart and avoids your eye.
vitals: {heartRate: 102, bloodPressure: 128/76, respiratoryRate: 18, oxygenSaturation: 99, temperature: 36.9}
symptoms:
  testicular:
    answer: Yeah. One of my balls really hurts. | It's my testicle. It kills.
    onset: About three hours ago. Just after four. | Three hours, about.
    onset-speed: All of a sudden. It woke me up, full on straight away. | Sudden. Like a switch.
    trigger: Nothing. I was asleep, and it was all of a sudden. | It was sudden, in my sleep.
    site: The left one. | Left side.
    radiation: Up into my groin and the bottom of my stomach. | Goes up into my belly.
    character: Like being kicked there, but it doesn't wear off. | A horrible, sick ache.
    severity: Nine out of ten. | Nine. Worst thing ever.
    timing: It's constant. | Doesn't stop.
    progression: Same or worse. It's swelling up now. | Not getting better.
    aggravating: Walking. Anything touching it. | Moving.
    relieving: Nothing. Holding it up doesn't help. | Nothing helps.
    positional: It hurts however I lie. | No position's better.
    treatments-tried: Dad gave me two paracetamol at five. I threw up after. | Paracetamol. I threw up, though.
    previous-episodes: Twice in the last few months, but it went by itself in ten minutes. I didn't tell anyone. | Twice before. It went by itself.
  nausea-vomiting:
    answer: I threw up twice. Still feel sick. | Threw up two times.
    onset: About half an hour after the pain. | Just after it started.
    timing: Twice. Last one was in the car. | Two times.
  abdominal-pain:
    answer: The bottom of my stomach aches on the left. It's coming up from down there. | Low down on the left, a bit.
    onset: Same time as the other pain. | They started together.
    site: Low on the left, by my groin. | Left, low down.
    severity: Four, maybe. Down there's way worse. | Not as bad as the other.
  local-swelling:
    answer: That side of my sack's swollen and a bit red. | It's puffed up on the left.
    onset: I saw it about an hour ago. | The last hour.
  sweating:
    answer: I went sweaty with the pain. | Bit clammy.
    onset: When the pain came. | This morning.
  appetite:
    answer: Couldn't eat anything now. I was fine last night. | Not hungry.
    onset: Only this morning. | Since the pain.
answers:
  complaint: I've got a pain. Down there. | It hurts, you know, down below.
  tell-more: It's embarrassing. It just really hurts. | Do I have to? It's bad, that's all.
  ideas: Dunno. Slept on it funny? | No idea.
  concerns: That I'll lose it. And that people at school will find out. | That it's damaged for good.
  expectations: Just make it stop. | Something for the pain.
  impact: I can hardly walk. | Can't do anything.
  fever: No, I've not had a temperature. | No fever.
  dysuria: No. Weeing feels normal, no stinging. | Weeing feels normal.
  urinary: Weeing feels normal. I went at five. | No problems. Weeing feels normal.
  urinary-frequency: I'm not going more than usual. | Same as always.
  haematuria: No blood in my wee. | No blood.
  genital-symptoms: No. Nothing's coming out, and there's no sores. | No discharge.
  vomit-content: It was just last night's food, then yellow stuff. | Food, mostly.
  lumps: I've never felt a lump there, or in my groin. | No lumps.
  flank-pain: Nothing hurts in my sides. | My sides are fine.
  bowel-habit: I had a normal poo yesterday. | Bowels are normal.
  facial-swelling: My face hasn't swollen up. | No, my cheeks are normal.
  injury: I haven't been hit or kicked. No knocks at all. | No knocks.
  sleep: I was fast asleep, and it woke me all of a sudden. | Fine, until the sudden pain woke me.
  movement: I can move everything. Walking just hurts down there. | I can walk, slowly.
  fluid-intake: I had a sip of water at five. Nothing since. | Just a sip with the tablets.
  recent-food: I last ate at eight last night. Pizza. | Nothing since eight last night.
  sexual-history: I've never had sex. You won't tell my dad you asked? | Never had sex.
  sti-history: No infections. I've never had sex. | No, I've never had sex.
  medical-history: I've not got anything wrong with me. | No conditions.
  surgery: Never had an operation or been put to sleep. | No operations.
  medication: I don't take any tablets. | Nothing.
  supplements: Only the paracetamol this morning. | Just two paracetamol.
  allergies: Not allergic to anything. | No allergies.
  family-history: Nothing runs in the family that I know of. | Don't think there's anything.
  smoking: I don't smoke. Tried a vape once. | No.
  alcohol: I don't drink. | No alcohol.
  recreational-drugs: I don't do drugs. | None.
  occupation: I'm at school. Year 11. | Doing GCSEs.
  exercise: I play football on Saturdays. Not since last weekend. | Football.
  living-situation: I live with Mum, Dad and my sister. | At home with my family.
  support: Dad's outside. He's all right. | My mum and dad.
  diet: I eat normal stuff. | Whatever Mum makes.
  travel: Not been away. | No trips.
  immunisation: I've had all my jabs, MMR and that. | All of them.
findings:
  sudden:
    label: Abrupt onset during sleep
    weight: 3
    topics: [testicular.onset-speed, testicular.trigger, sleep]
    tells: [sudden]
    why: Pain that is maximal at once suggests ischaemia. Infection builds over days.
    question: Did the pain come on suddenly or gradually?
    nudge: Find out how quickly the pain reached its peak.
    direction: Speed of onset is the best divider of the causes here.
  duration:
    label: Began three hours ago
    weight: 2
    topics: [testicular.onset]
    tells: [three hours]
    why: Most testes are saved within six hours, and few after twelve.
    question: When did the pain start?
    nudge: Get an exact starting time.
    direction: The clock may decide the outcome.
  severe:
    label: Pain is nine out of ten
    weight: 1
    topics: [testicular.severity]
    tells: [nine]
    why: A twisted appendage usually hurts much less.
    question: How bad is the pain out of ten?
    nudge: Ask him to score the pain.
    direction: An embarrassed teenager may hide how bad it is.
  vomiting:
    label: Has vomited
    weight: 2
    topics: [nausea-vomiting, testicular.treatments-tried]
    tells: [threw up]
    why: Reflex vomiting strongly favours torsion over infection.
    question: Have you felt sick or been sick?
    nudge: Ask whether his stomach has been upset.
    direction: Pain from a deep organ often brings reflex symptoms.
  warnings:
    label: Two brief earlier attacks
    weight: 2
    topics: [testicular.previous-episodes]
    tells: [went by itself]
    why: Self-limiting attacks suggest a mobile testis that has twisted and untwisted before.
    question: Have you had this pain before?
    nudge: Check whether this is the first time.
    direction: Earlier events can reveal an anatomical tendency.
  no-dysuria:
    label: No urinary symptoms
    weight: 1
    topics: [dysuria, urinary]
    tells: [feels normal]
    why: Their absence counts against infection.
    question: Does it hurt when you pass urine?
    nudge: Ask about passing water.
    direction: Infection usually arrives by way of the urethra.
  not-active:
    label: Not sexually active
    weight: 1
    topics: [sexual-history, sti-history]
    tells: [never had sex]
    why: Sexually acquired epididymitis is the usual wrong label, and cannot apply.
    question: Are you sexually active?
    nudge: With his father outside, take a confidential sexual history.
    direction: It makes one rival much more or less likely.
  no-trauma:
    label: No injury
    weight: 1
    topics: [injury]
    tells: [knocks]
    why: It excludes a haematoma or rupture.
    question: Have you had any injuries or falls?
    nudge: Ask about any recent blow.
    direction: Boys do not always own up to how they were hurt.
examination:
  general: {finding: "Clammy and in obvious pain, lying very still. No parotid swelling."}
  genital:
    finding: With a chaperone. The left testis is swollen, exquisitely tender, and lies high and horizontal. The left cremasteric reflex is absent. Lifting the scrotum gives no relief. No blue dot or discharge. The right testis is not tender.
    required: The lie of the testis and the cremasteric reflex are enough to send him to theatre.
    nudge: Offer a chaperone and examine where it hurts, comparing the sides.
  abdominal:
    finding: Soft, with no tenderness or guarding. Hernial orifices clear. No loin tenderness.
    required: A strangulated hernia or a stone can cause the same pain.
    nudge: Feel his abdomen and groins too.
  gait: {finding: Walks slowly with his legs apart because of pain. Coordination normal.}
values: {white-cells: 11.6}
tests:
  urinalysis: {reasonable: "A dipstick takes a minute and counts against infection, but must never delay theatre."}
  ultrasound-scrotum:
    inappropriate: With signs this clear, waiting for a scan costs the testis time, and apparent flow would not exclude the diagnosis.
    report: The left testis is enlarged and has no Doppler flow. A little fluid surrounds it. Flow on the right is normal.
    picture: {absentFlow: left}
  ct-kub: {inappropriate: It irradiates a boy whose signs are scrotal and delays surgery.}
reasonableTests: [group-and-save, urine-culture, sti-screen]
diagnosis:
  title: Testicular torsion
  code: N44.0
  synonyms: [torsion, torsion of the testis, torsion of testicle, torted testis, twisted testicle, spermatic cord torsion, testis torsion]
  giveaways: [torsion, twist, torted, bell clapper]
  for:
    finding.sudden: Abrupt severe pain
    finding.vomiting: Vomiting
    finding.warnings: Earlier brief attacks
    exam.genital: High testis with no cremasteric reflex
rivals:
  - title: Epididymo-orchitis
    for: {exam.genital: Swollen tender testis}
    against: {finding.sudden: Abrupt onset, finding.not-active: Not sexually active, test.urinalysis: Clear urine}
  - title: Strangulated inguinal hernia
    for: {finding.vomiting: Groin pain with vomiting}
    against: {exam.abdominal: Hernial orifices clear}
  - title: Ureteric stone
    for: {finding.severe: Severe pain in the groin}
    against: {exam.genital: The testis itself is abnormal, test.urinalysis: No blood}
management:
  actions:
    explore: {label: Take him for emergency scrotal exploration, weight: 3, wordings: [scrotal exploration, surgical exploration, emergency surgery, theatre, detorsion, untwist]}
    urology: {label: Call the urologist or surgeon at once, weight: 2, wordings: [urology, urologist, surgical registrar, call surgeons, surgical referral]}
    fix: {label: Fix both testes, weight: 3, wordings: [orchidopexy, orchiopexy, bilateral fixation, fix both testes]}
    fast: {label: Keep him nil by mouth, weight: 1, wordings: [nil by mouth, NBM, NPO, keep fasted]}
    analgesia: {label: Give strong pain relief, weight: 1, wordings: [analgesia, morphine, pain relief, opioid]}
    consent: {label: Take consent that covers removing a dead testis, weight: 1, wordings: [consent, orchidectomy, orchiectomy, risk of testicular loss]}
  harmful:
    antibiotics: {label: Treating it as an infection, penalty: 3, why: The testis will be dead before the antibiotics are seen to fail., wordings: [doxycycline, ofloxacin, ciprofloxacin, oral antibiotics]}
    delay: {label: Deferring to an outpatient scan, penalty: 3, why: The chance of saving the testis falls by the hour., wordings: [outpatient ultrasound, routine ultrasound, watch and wait, send home]}
  modelPlan: Call urology now for emergency scrotal exploration. Nil by mouth, IV morphine and an antiemetic. Consent him, with his father, for detorsion and bilateral orchidopexy, and for orchidectomy if the testis is not viable.
hints:
  thinking:
    - {needs: [], leadsTo: finding.sudden, text: A painful testis is either inflamed or short of blood. How the pain began usually tells you which.}
    - {needs: [finding.sudden], leadsTo: finding.duration, text: "Pain that is at its worst at once is vascular until shown otherwise, so work out how long he has had it."}
    - {needs: [finding.sudden, finding.duration], leadsTo: exam.genital, text: There is still time. The position of the testis and one reflex will tell you what to do with it.}
  historyDone: Abrupt pain, vomiting and two earlier attacks that undid themselves suggest something mechanical.
  examinationDone: Ask yourself what would shorten the cord and lift the testis.
  investigationsDone: No test is needed, and none is worth the wait. Decide on the story and the examination.
teaching: Sudden testicular pain in an adolescent is torsion until a surgeon has seen the testis. Vomiting, a high horizontal lie and an absent cremasteric reflex support it. Do not wait for ultrasound, since salvage falls steeply after six hours. Both sides are fixed because the anatomical fault is usually bilateral.

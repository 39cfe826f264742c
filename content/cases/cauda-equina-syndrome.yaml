format: 1
id: darren-petrov
title: My back has gone again
specialty: Orthopaedics
difficulty: 3
presentation: back-pain
hintPool: 5

patient: {name: Darren Petrov, age: 41, sex: male, manner: guarded}
setting: Emergency department, 21:15
briefing: Streamed to minors with a flare of back pain, his third attendance with it in two years. He is leaning on the wall of the cubicle, and has asked twice for stronger painkillers.
vitals: {heartRate: 92, bloodPressure: 144/86, respiratoryRate: 16, oxygenSaturation: 98, temperature: 36.7}

symptoms:
  back-pain:
    answer: My back's gone. It's all in my notes. | It's my back, like I said.
    onset: Three days ago. | This is day three.
    onset-speed: Straight away. I felt something go. | All of a sudden.
    trigger: I twisted, carrying a washing machine down some stairs. | Lifting at work.
    site: Right at the bottom, in the middle. | Low down.
    radiation: Down the backs of both legs, to my feet. It's only ever been the left before. | Both legs, right to the feet.
    character: An ache in the back, with electric shocks coming off it. | Aching and shooting.
    severity: Nine. I wouldn't be here otherwise. | Nine out of ten.
    timing: All the time. | It's constant.
    progression: Worse. Since yesterday it's been going down both legs. | Worse, and in both legs now.
    aggravating: Sitting, or bending. | Sitting's the worst.
    relieving: Lying on the floor with my knees up, a bit. | Not much does.
    positional: I can't sit. Standing or lying is a bit better. | Worse sitting.
    pleuritic: Breathing's fine. A sneeze sends it shooting. | Only if I sneeze.
    exertional: Any lifting or walking makes it worse. | Moving's bad.
    treatments-tried: Naproxen and co-codamol, left over from last time. They're not working. | Naproxen and co-codamol.
    previous-episodes: Twice before, with sciatica down the left. It went in a month or so. This feels different. | A couple of times, but not like this.
  calf-pain:
    answer: It shoots down both legs, into the calves. They're not swollen. | Both legs, down the back.
    onset: The left for three days, the right since yesterday. | The right started yesterday.
  saddle-numbness:
    answer: Since you ask, yes. I couldn't feel the toilet paper this morning. It's numb all underneath. | It's numb down there. I can't feel the toilet paper.
    onset: I noticed at about eight this morning. | Since this morning.
    site: Between my legs, round my backside and my privates. Both sides. | Everything I'd sit on.
    progression: It's spread a bit through the day. | It's getting worse.
  numbness:
    answer: The outsides of my feet are tingling. And, well, I couldn't feel the toilet paper this morning. | My feet, and underneath, where the toilet paper goes.
    onset: My feet since yesterday. The other since this morning. | Yesterday and today.
  urine-flow:
    answer: I've had to strain to get started today, and it's only a trickle. I can't really feel it coming out. | I have to strain, and it trickles.
    onset: Since about lunchtime. | Today.
    progression: It's harder each time. I last managed a bit at five. | Getting worse.
  urinary:
    answer: It's a bit slow. All right, I've had to strain to pee since lunchtime, and I can't tell when I'm full. | I have to strain to go.
    onset: Lunchtime today. | About eight hours.
  incontinence:
    answer: There was a damp patch in my pants tonight, and I never felt it happen. I've not messed myself. | One damp patch. I don't want to talk about it.
    onset: About two hours ago. | This evening.
  sexual-function:
    answer: That's personal. I tried last night, and couldn't get an erection or feel much. That's never happened. | No erection last night.
    onset: Just last night. | Since yesterday.
  weakness:
    answer: My feet feel floppy. I couldn't push off properly on the stairs. | Both feet are floppy.
    onset: Since this afternoon. | Today.
    site: Both ankles. The left's worse. | Both sides.
  balance:
    answer: I've tripped twice today. My feet feel floppy. | I'm catching my feet. They're floppy.
    onset: This afternoon. | Today.
  movement:
    answer: I can't bend. I can walk, slowly. | Bending's impossible.
    onset: Three days. | Since I did it.
  constipation:
    answer: I sat on the toilet this morning and nothing came. I've not been for two days. | Not for two days.
    onset: Two days. I blamed the tablets. | A couple of days.
  injury:
    answer: I twisted it lifting. I didn't fall, and nothing hit me. | Just the lift.
    onset: Three days ago. | At work, three days back.

answers:
  complaint: My back's gone again. I just need something stronger for it. | It's my back. I need proper painkillers.
  tell-more: It's a bad back. I've had it before. Can we get on with it? | There's nothing else to say. It hurts.
  ideas: It's a disc. And I reckon the co-codamol's messing with me. | Same as last time, plus the tablets.
  concerns: I'm self-employed. No work, no money. And some things aren't right, but I'd rather not say. | Work, mainly.
  expectations: An injection, and home. | Stronger tablets.
  impact: I can't work or sit in the van. | I can't do anything.
  bowel-habit: My bowels haven't gone for two days. I've not lost control of them. | Nothing for two days.
  dysuria: No, it doesn't burn. | No burning.
  urinary-frequency: I'm not going more often. Less, if anything. | Not more often.
  haematuria: No, there's no blood in it. | No blood.
  testicular: No pain or swelling in my testicles. | They don't hurt.
  abdominal-pain: No, my stomach doesn't hurt. | No stomach pain.
  fever: I've had no fever or shivers. | No fever.
  night-sweats: I don't sweat at night. | Not at night, no.
  weight-change: I've not lost any weight. | Same as ever.
  neck-stiffness: My neck's fine, and so are my arms. | Nothing up there.
  sleep: I've hardly slept for three nights. | Badly.
  exercise-tolerance: I just about made it from the car park. | Fifty yards, tonight.
  recent-illness: I've had no infections or tummy bugs. | I've not been ill.
  medical-history: Just the back. Nothing else. | Only my back.
  cancer-history: I've never had cancer. | No cancer.
  diabetes: I'm not diabetic. | No diabetes.
  surgery: No operations, and no injections in my spine. No metal in me either. | None.
  admissions: I've been to A and E twice with my back. Never kept in. | Two visits, that's all.
  previous-care: I've seen nobody this time. I had physio last year. Never had a scan. | Only physio, last year.
  medication: Nothing regular. Naproxen and co-codamol these three days. | Just the painkillers.
  medication-changes: I started some leftover co-codamol three days ago. | Only the painkillers.
  anti-inflammatories: Naproxen, twice a day, for three days. | Just naproxen.
  blood-thinners: I'm not on blood thinners. | No.
  steroids: No steroids, of any kind. | Never.
  allergies: No allergies. | None.
  family-history: My dad had a bad back. Nothing else. | Nothing much.
  smoking: I smoke ten roll-ups a day. | About ten a day.
  alcohol: A few cans at the weekend. None today. | Six cans a week, maybe.
  recreational-drugs: I don't use drugs, and I've never injected. I'm not here to score, if that's what you think. | No drugs, and I've never injected.
  recent-food: I had a sandwich at two. Nothing since. | Last ate at two.
  diet: I eat whatever's at the garage. | On the go, mostly.
  occupation: I do house removals. My own van. | Removals.
  living-situation: I live with my partner and our little girl. | With my partner and daughter.
  support: My partner's at home. She doesn't know the half of it. | I've got my partner.
  travel: I've not been abroad. | No travel.
  immunisation: I had the usual jabs. | As far as I know.
  sexual-history: Just my partner. Why's that matter? | One partner.
  driving: I drive for a living. My brother dropped me here. | Yes, a van.

findings:
  bilateral:
    label: Sciatica in both legs
    weight: 2
    topics: [back-pain.radiation, back-pain.progression, calf-pain]
    tells: [both legs]
    why: Bilateral root pain suggests a large central disc prolapse.
    question: Does the pain spread anywhere?
    nudge: Ask where the pain travels, and compare it with his old attacks.
    direction: The spread shows how many nerve roots are involved.
  saddle:
    label: Saddle numbness
    weight: 3
    topics: [saddle-numbness, numbness]
    tells: [toilet paper]
    why: Loss of perineal sensation means that the sacral roots are compressed.
    question: Have you had any numbness around your back passage or genitals?
    nudge: Ask about sensation, from the waist down.
    direction: Embarrassment hides the most important symptoms of back pain.
  voiding:
    label: Difficulty starting and feeling urination
    weight: 3
    topics: [urine-flow, urinary]
    tells: [strain]
    why: Altered bladder sensation and flow come before painless retention, while recovery is still possible.
    question: Have you had any difficulty passing urine?
    nudge: Every back pain needs a question about the bladder.
    direction: The lowest nerves in the spine serve more than the legs.
  leak:
    label: An unfelt leak of urine
    weight: 2
    topics: [incontinence]
    tells: [damp patch]
    why: Overflow is a late sign, and shows that he is deteriorating.
    question: Have you lost control of your bladder or bowels?
    nudge: Ask tactfully about continence.
    direction: Control of the bladder and bowel decides how urgent a bad back is.
  sexual:
    label: New loss of sexual function
    weight: 1
    topics: [sexual-function]
    tells: [erection]
    why: Erection and genital sensation also depend on S2 to S4.
    question: Have you had any problems with sexual function?
    nudge: Explain why you need to, then ask about sexual function.
    direction: It is the red flag that clinicians most often leave out.
  motor:
    label: Weakness of both feet
    weight: 2
    topics: [weakness, balance]
    tells: [floppy]
    why: A progressive bilateral motor deficit is itself an emergency.
    question: Have you noticed any weakness in your legs?
    nudge: Ask about the power in his legs.
    direction: Pain can wait, but failing nerves cannot.
  lifting:
    label: Began with heavy lifting
    weight: 1
    topics: [back-pain.trigger, injury]
    tells: [twisted]
    why: Loaded rotation is the usual mechanism of a disc prolapse.
    question: What were you doing when the pain started?
    nudge: Find out how it began.
    direction: The mechanism suggests which structure has failed.
  no-sinister:
    label: No fever
    weight: 1
    topics: [fever]
    tells: [no fever]
    why: An abscess can compress the same roots, and is treated differently.
    question: Have you had a fever?
    nudge: Screen for infection by asking about his temperature.
    direction: Not everything that presses on a nerve is mechanical.
  no-cancer:
    label: No history of cancer
    weight: 1
    topics: [cancer-history]
    tells: [never had cancer]
    why: A metastasis is the other cause to exclude, and would change both the scan and the treatment.
    question: Have you ever had cancer?
    nudge: Ask about any past malignant disease.
    direction: It is one of the red flags in any back pain.

examination:
  limb-neurology:
    finding: Arms normal. Normal tone in the legs. Ankle plantar flexion and great toe extension 4/5 on both sides. Knee jerks present, ankle jerks absent, plantars downgoing. Pinprick is dull over both outer feet and the backs of the thighs.
    required: It shows a bilateral lower motor neurone lesion, and records a baseline.
    nudge: Test power, reflexes and sensation in each leg.
  rectal:
    finding: With a chaperone. Light touch and pinprick are much reduced around the anus on both sides. Weak voluntary squeeze. No mass.
    required: Perianal sensation tests the sacral roots directly.
    nudge: With a chaperone, test the lowest dermatomes.
  spine:
    finding: Lumbar muscle spasm and very little flexion. No step or focal bony tenderness. Straight leg raise causes leg pain at 30 degrees on both sides.
    required: It shows tension on the roots of both sides.
    nudge: Examine his back and raise each leg.
  abdominal:
    finding: A smooth, dull, painless swelling rises from the pelvis halfway to the umbilicus. Pressing on it gives no urge to void. Otherwise soft.
  gait:
    finding: Slow and flat-footed. He cannot walk on tiptoe. Arm coordination is normal.
  genital:
    finding: With a chaperone. Sensation is reduced over the penis and scrotum. Testes normal. Underwear damp.

values: {bladder-volume: 620}

tests:
  mri-spine:
    essential: Emergency MRI is the only test that confirms or excludes it.
    nudge: Only one kind of imaging shows nerves, and it should be done tonight.
    report: A large central L4/5 disc extrusion fills the canal, effacing all the fluid and compressing the descending nerve roots. The cord and marrow are normal.
  bladder-scan:
    essential: A large residual supports the diagnosis and shows the need for a catheter, though a small one would not exclude it.
    nudge: Measure what is left after he has tried to pass urine.
  spine-xray:
    inappropriate: It cannot show discs or nerves, and a normal film delays the MRI.
  lumbar-puncture:
    inappropriate: It is unsafe and unhelpful when the canal may be blocked.
    report: Not performed, because the spine has not been cleared by imaging.
  ultrasound-renal:
    inappropriate: A bedside bladder scan gives the answer sooner.
    report: A distended bladder holding over 600 mL. Normal kidneys.
    picture: none
  uroflowmetry:
    inappropriate: It wastes time in an emergency.
    report: A very poor, interrupted flow produced by straining.
reasonableTests: [group-and-save, urine-culture, crossmatch, blood-cultures]

diagnosis:
  title: Cauda equina syndrome
  code: G83.4
  synonyms: [cauda equina, CES, cauda equina compression, compression of the cauda equina]
  giveaways: [cauda, equina]
  for:
    finding.saddle: Saddle anaesthesia
    finding.voiding: Loss of bladder sensation
    finding.bilateral: Bilateral sciatica
    test.mri-spine: A central disc filling the canal

rivals:
  - title: Sciatica
    for: {finding.lifting: Root pain after lifting}
    against: {finding.saddle: Sacral sensory loss, test.bladder-scan: Retention}
  - title: Spinal cord compression
    for: {finding.motor: Weak legs with bladder symptoms}
    against: {exam.limb-neurology: Absent ankle jerks and downgoing plantars}
  - title: Spinal epidural abscess
    for: {finding.motor: Back pain with a progressive deficit}
    against: {finding.no-sinister: No fever, test.crp: Normal CRP}

management:
  actions:
    decompress:
      label: Arrange emergency surgical decompression
      weight: 3
      wordings: [decompression, discectomy, laminectomy, emergency surgery, microdiscectomy]
    refer:
      label: Call the spinal surgeons now
      weight: 3
      wordings: [spinal surgeon, neurosurgery, neurosurgeon, spinal team, orthopaedic on call, neurosurgical referral]
    catheter:
      label: Catheterise the bladder
      weight: 2
      wordings: [catheter, catheterise, drain the bladder, Foley]
    fast:
      label: Keep him nil by mouth
      weight: 1
      wordings: [nil by mouth, NBM, NPO, keep fasted]
    analgesia:
      label: Treat his pain
      weight: 1
      wordings: [analgesia, morphine, pain relief, opioid]
    observe:
      label: Record and repeat the neurological findings
      weight: 1
      wordings: [neuro obs, neurological observations, document neurology, serial neurological examination]
  harmful:
    home:
      label: Sending him home or deferring the scan
      penalty: 3
      why: Each hour risks permanent incontinence and sexual dysfunction.
      wordings: [send home, discharge with analgesia, outpatient MRI, routine referral]
    manipulate:
      label: Spinal manipulation
      penalty: 2
      why: It may worsen the compression.
      wordings: [manipulation, chiropractor, osteopath]
  modelPlan: This is an emergency. With the MRI done, call the spinal surgeon now for decompression as soon as possible. Keep him nil by mouth, give morphine and insert a catheter, recording the volume. Document the time each symptom began and repeat neurological observations. Explain frankly what is at stake.

hints:
  thinking:
    - needs: []
      leadsTo: finding.bilateral
      text: A familiar complaint is where red flags get missed. Find out how this attack differs from his others, starting with where it spreads.
    - needs: [finding.bilateral]
      leadsTo: finding.saddle
      text: Pain on two sides means something in the midline. Ask about the territory of the roots that run there.
    - needs: [finding.saddle]
      leadsTo: finding.voiding
      text: The nerves that supply that skin also run the pelvic organs. Ask how those are working.
    - needs: [finding.saddle, finding.voiding]
      leadsTo: test.mri-spine
      text: The history alone has earned him a scan. Decide which one, and how soon.
  historyDone: Legs, perineum, bladder and sexual function are all failing within a day. Find the one place where their nerves lie together.
  examinationDone: Lost reflexes with downgoing plantars put the lesion below the cord, and it affects both sides.
  investigationsDone: The bladder is full without his knowing, and the canal has no room left. Time now decides the outcome.

teaching: Ask everyone with back pain about bilateral sciatica, saddle sensation, bladder, bowel and sexual function, in plain words and with a reason. Difficulty starting or feeling urination comes before retention and incontinence, which are late. Do not blame codeine. No bedside sign excludes cauda equina syndrome, so suspicion means emergency MRI, and compression means emergency surgery.

format: 1
id: kenneth-bajwa
title: Trouble with my waterworks
specialty: Renal and urology
difficulty: 1
presentation: urinary-symptoms
hintPool: 3
patient: {name: Kenneth Bajwa, age: 70, sex: male, manner: chatty}
setting: GP surgery, 09:10
briefing: A regular at the flu clinic but seldom seen otherwise. He has been telling the waiting room about his coach holiday.
vitals: {heartRate: 72, bloodPressure: 138/80, respiratoryRate: 14, oxygenSaturation: 97, temperature: 36.5}

topics:
  straining:
    name: Straining to pass water
    examples: [Do you have to strain?, Do you strain to pass urine?, Do you have to push to get the urine out?]
  stream:
    name: Strength of the stream
    examples: [What is your urine stream like?, How is your stream?, Is the flow of urine weak?]

symptoms:
  urinary:
    answer: The waterworks aren't what they were, doctor. It's all become rather a performance. | I'm having bother passing water.
    onset: Oh, two or three years, if I'm truthful. | A good two years.
    onset-speed: Very gradually, like going grey. | Bit by bit.
    trigger: Nothing set it off. | It just came with the years.
    character: I stand there waiting, and then it's only a trickle. | A long wait for a trickle.
    severity: It's a real nuisance now. I'd not want to go on like this. | Six out of ten for bother.
    timing: Every time I go, day and night. | It's all the time.
    progression: Slowly worse, and noticeably so this last month. | It's gone downhill lately.
    aggravating: Cold weather, and holding on too long. | Having to hang on.
    relieving: Sitting down to it, and taking my time. | Not rushing.
    treatments-tried: Saw palmetto, on a friend's advice. Did nothing. | A herbal thing, no use.
    previous-episodes: No, it's been one long slow business. I've never been blocked completely. | Nothing before this.
  urine-flow:
    answer: It takes an age to start, and then it's a trickle that stops and starts. I dribble after, and never feel empty. | A slow trickle, and I never feel empty.
    onset: Two or three years. | A couple of years.
    progression: It's gradually got weaker. I could hit the back of the pan once! | Weaker each year.
  urinary-frequency:
    answer: I go every two hours, small amounts, and I'm up three times a night. | Little and often, and three times a night.
    onset: About two years. | A couple of years.
    severity: Sometimes I have to hurry, but I get there. | A bit of a rush at times.
  sleep:
    answer: I'm up three times a night to the bathroom, though I drop off again. | Broken, three times a night.
    onset: A year or two. | A good while.
  fatigue:
    answer: I need forty winks after lunch, with the broken nights. | A little tired.
    onset: The past year. | About a year.
answers:
  complaint: It's my waterworks, doctor. I've been putting off coming. | Trouble with the plumbing!
  tell-more: It came to a head on the coach to Scarborough. I got to know every services on the way. | It's started to rule my outings.
  ideas: Old age, I expect. All my pals have something of the sort. | Just getting on.
  concerns: A chap at bowls has cancer down there, and it's set me thinking. | Cancer, naturally.
  expectations: That blood test they talk about, and a tablet if there is one. | A check, and some treatment.
  impact: I plan every trip round the lavatories, and I've given up the cinema. | I plan my life round lavatories.
  haematuria: I've never seen a drop of blood in it. | Not a drop of blood.
  urine-appearance: It's a normal colour, with never a drop of blood. | Clear, without a drop of blood.
  dysuria: It doesn't burn or sting. | No burning.
  incontinence: Only a few drips after I've finished. I've never wet myself or the bed. | No real accidents.
  fever: No fevers. | I've not had a temperature.
  back-pain: No backache, and no aches in my bones. | My back and my bones are fine.
  joint-pain: Nothing hurts, in my joints or my bones. | My bones are fine.
  weight-change: My weight's the same as when I retired. | No weight loss.
  appetite: My appetite's excellent. | I eat everything.
  thirst: I'm not especially thirsty. | No unusual thirst.
  abdominal-pain: No pain in the tummy. | None at all.
  flank-pain: Nothing round the kidneys. | No pain there.
  weakness: My legs are strong as ever. | No weakness.
  saddle-numbness: No numbness down there. | Feeling's normal.
  numbness: No numbness or tingling. | None.
  bowel-habit: My bowels are like clockwork. | Every morning.
  dizziness: I don't get dizzy, even standing up. | No dizziness.
  sexual-function: Things still work, after a fashion. | No real complaints.
  fluid-intake: I have eight mugs of tea a day, the last at bedtime. | Mostly tea, eight mugs.
  caffeine: Eight mugs of tea, with one to take up to bed. | About eight mugs a day.
  medical-history: Only a bit of cholesterol. | Just cholesterol.
  cholesterol: My cholesterol was up, so I take a statin. | It's treated.
  diabetes: I'm not diabetic. | No diabetes.
  surgery: I had both cataracts done two years ago. Never a catheter or anything down there. | Just cataracts.
  medication: Atorvastatin is all I get from you. | Only the statin.
  supplements: I've been buying Nytol for a month, to get back to sleep. I gave up the saw palmetto. | Nytol, every night.
  medication-changes: Nothing from you, but I started Nytol from the chemist a month ago. | Only the Nytol.
  allergies: No allergies. | None.
  family-history: Father lived to ninety. No cancer in the family that I know of. | Nothing much. We're long-lived.
  smoking: I've never smoked. | Never.
  alcohol: Two pints after bowls, on a Thursday. | A couple of pints a week.
  recreational-drugs: No drugs, doctor! | Never.
  diet: My wife's cooking, mostly vegetarian. | Dal, roti and too many biscuits.
  exercise: Crown green bowls, and a daily walk. | Bowls and walking.
  occupation: I'm a retired postmaster. | I ran a post office.
  living-situation: I live with my wife. | The two of us, in a bungalow.
  support: We manage very well, and our son's nearby. | No help needed.
  sexual-history: Only my wife, for forty-four years. | Just my wife.
  travel: Only Scarborough. Nowhere abroad. | No foreign trips.
  immobility: Just three hours on a coach, with plenty of stops. | Nothing long.
  immunisation: I have every jab going. | All up to date.
  driving: I still drive. | Yes, no trouble.
  straining: I do have to push a bit. It's a long wait, and then only a trickle. | A bit of pushing, for a trickle.
  stream: It takes an age to start, and then it's a trickle that stops and starts. | A long wait, then a feeble trickle.
findings:
  voiding:
    label: Hesitancy and a poor stream
    weight: 3
    topics: [urine-flow, urinary.character, straining, stream]
    tells: [trickle]
    why: Voiding symptoms point to obstruction of the bladder outlet.
    question: What is your urine stream like?
    nudge: Ask how the urine actually comes out.
    direction: Problems of emptying and of storage have different causes.
  nocturia:
    label: Passes urine three times a night
    weight: 2
    topics: [urinary-frequency, sleep]
    tells: [three times a night]
    why: A bladder that does not empty soon fills again.
    question: How often do you pass urine, by day and at night?
    nudge: Count his visits to the toilet.
    direction: The numbers measure severity and, later, response.
  slow:
    label: Present for years
    weight: 1
    topics: [urinary.onset, urine-flow.onset]
    tells: [three years]
    why: A very slow course favours a benign cause.
    question: When did the trouble with your waterworks start?
    nudge: Find out how far back this goes.
    direction: The pace of a problem hints at its nature.
  no-blood:
    label: No visible haematuria
    weight: 2
    topics: [haematuria, urine-appearance]
    tells: [drop of blood]
    why: Visible blood would need urgent referral.
    question: Have you seen any blood in your urine?
    nudge: Ask about the colour of what he passes.
    direction: One red flag would change the pathway.
  no-bone-pain:
    label: No back or bone pain
    weight: 2
    topics: [back-pain, joint-pain]
    tells: [my bones]
    why: Prostate cancer spreads to the spine and pelvis.
    question: Have you had any back pain?
    nudge: Screen for pain in the skeleton.
    direction: The serious rival often shows itself elsewhere.
  antihistamine:
    label: Takes a sedating antihistamine
    weight: 2
    topics: [supplements, medication-changes]
    tells: [Nytol]
    why: Diphenhydramine is antimuscarinic, which explains the recent decline and risks retention.
    question: Do you take anything over the counter?
    nudge: Ask what he gets from the chemist himself.
    direction: Ordinary remedies can weaken the bladder.
  tea:
    label: Drinks a great deal of tea, up to bedtime
    weight: 1
    topics: [caffeine, fluid-intake]
    tells: [eight mugs]
    why: Caffeine and late drinks worsen frequency and nocturia.
    question: How much tea or coffee do you drink?
    nudge: Ask what he drinks, and when.
    direction: Part of the treatment may cost nothing.
  bother:
    label: Symptoms restrict his life
    weight: 1
    topics: [impact]
    tells: [lavatories]
    why: Bother, more than gland size, decides whether to treat.
    question: How does this affect your daily life?
    nudge: Ask what it stops him doing.
    direction: It decides between watching and treating.
examination:
  rectal:
    finding: With a chaperone. The prostate is symmetrically large, about 50 g, smooth and rubbery, with a preserved central sulcus. No nodule or tenderness. Anal tone and sensation normal.
    required: Size guides treatment, and a hard or irregular gland needs urgent referral.
    nudge: The relevant gland can be felt with a finger.
  abdominal:
    finding: Soft and not tender. The bladder is not palpable or dull to percussion. No loin mass or tenderness.
    required: Chronic retention is painless and easily missed.
    nudge: Feel and percuss above the pubis.
  genital: {finding: With a chaperone. The foreskin retracts and the meatus is of normal size. Testes normal.}
values: {psa: 2.9, bladder-volume: 120, creatinine: 86}
tests:
  urinalysis:
    essential: It excludes infection, blood and glucose.
    nudge: Dip the urine of any man with these symptoms.
  psa:
    essential: After counselling, it helps to assess the risk of cancer and of progression.
    nudge: Discuss the blood test that men of his age often ask about.
  bladder-scan: {reasonable: It measures what he leaves behind.}
  uroflowmetry: {reasonable: It documents obstruction., report: A prolonged and flat curve with a peak flow of 9 mL/s.}
  ultrasound-renal: {reasonable: It is useful if retention or kidney impairment is suspected., report: No hydronephrosis. A mildly thickened bladder wall and a 52 mL prostate., picture: none}
  cystoscopy: {inappropriate: "He has no haematuria, pain or recurrent infection.", report: Bulky lateral lobes narrow the urethra. A trabeculated bladder with no tumour.}
  mri-pelvis: {inappropriate: The gland feels smooth and his PSA is normal for his age., report: A 52 mL prostate with a nodular transition zone. No suspicious lesion.}
  bone-scan: {inappropriate: There is no cancer to stage.}
  ct-urogram: {inappropriate: He has no haematuria., report: Normal kidneys and ureters. A large prostate indents the base of a thick-walled bladder.}
  ct-abdomen-pelvis: {inappropriate: A finger and a dipstick answer the question., report: "A large, smooth prostate. No hydronephrosis, mass or enlarged nodes."}
reasonableTests: [urine-culture, urine-acr]
diagnosis:
  title: Benign prostatic hyperplasia
  code: N40
  synonyms: [BPH, benign prostatic hypertrophy, benign prostatic enlargement, BPE, enlarged prostate, benign prostatic obstruction, prostatic hyperplasia]
  giveaways: [hyperplasia, hypertrophy]
  for:
    finding.voiding: Voiding symptoms
    finding.slow: Years of slow change
    exam.rectal: A large smooth gland
rivals:
  - title: Prostate cancer
    for: {finding.voiding: Outflow symptoms at 70}
    against: {exam.rectal: No nodule, test.psa: PSA in keeping with age and size, finding.no-bone-pain: No bone pain}
  - title: Bladder cancer
    for: {finding.nocturia: Frequency}
    against: {finding.no-blood: No haematuria, answer.smoking: Never smoked}
  - title: Overactive bladder
    for: {finding.tea: Frequency with much caffeine}
    against: {finding.voiding: Poor stream and hesitancy}
management:
  actions:
    alpha: {label: Start an alpha blocker, weight: 3, wordings: [tamsulosin, alpha blocker, alfuzosin, doxazosin]}
    reductase: {label: Add a 5-alpha reductase inhibitor for a large gland, weight: 2, wordings: [finasteride, dutasteride, 5-alpha reductase inhibitor, 5ARI]}
    nytol: {label: Stop the antihistamine, weight: 3, wordings: [stop Nytol, stop antihistamine, stop diphenhydramine, stop sleeping tablets, avoid anticholinergics]}
    drinks: {label: Cut caffeine and evening drinks, weight: 2, wordings: [reduce caffeine, reduce tea, evening fluids, lifestyle advice, decaffeinated, avoid caffeine]}
    score: {label: Record a symptom score and bladder diary, weight: 1, wordings: [IPSS, bladder diary, frequency volume chart, symptom score]}
    review: {label: Review in four to six weeks and refer if treatment fails, weight: 1, wordings: [follow up, review in 6 weeks, urology, TURP]}
    retention: {label: Warn about retention and dizziness, weight: 1, wordings: [retention, safety net, postural hypotension, unable to pass urine]}
  harmful:
    antimuscarinic: {label: Starting an antimuscarinic first, penalty: 2, why: With untreated obstruction it may cause retention., wordings: [oxybutynin, amitriptyline, tolterodine]}
  modelPlan: Reassure him about cancer. Stop Nytol. Reduce caffeine and evening fluids. IPSS and a bladder diary. Start tamsulosin, warning of postural hypotension, and finasteride, explaining its sexual side effects and that it halves PSA. Seek help at once if unable to pass urine. Follow up in six weeks, and refer to urology if no better.
hints:
  thinking:
    - {needs: [], leadsTo: finding.voiding, text: Sort urinary symptoms into trouble holding on and trouble letting go. Ask about the stream.}
    - {needs: [finding.voiding], leadsTo: finding.antihistamine, text: "The outlet is narrow. If he has worsened lately, something new may be weakening the muscle that pushes against it."}
    - {needs: [finding.voiding], leadsTo: exam.rectal, text: Think what surrounds the male urethra. Its texture matters more than its size.}
  historyDone: Years of slow obstruction with no red flags, and a recent push from the chemist's shelf.
  examinationDone: Smooth, symmetrical and rubbery is a different story from hard and craggy.
  investigationsDone: The urine is clear, and the marker is what a gland of that size would make anyway.
teaching: Assess male urinary symptoms with a history, a drug review, abdominal and rectal examination and a dipstick, and offer PSA after counselling. An alpha blocker helps within days, and finasteride shrinks a large gland over months. Over-the-counter antihistamines and decongestants can tip a man into retention.

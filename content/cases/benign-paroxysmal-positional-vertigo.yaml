format: 1
id: gwen-papadakis
title: Dizzy spells
specialty: Primary care
difficulty: 1
presentation: dizziness
hintPool: 3

patient: {name: Gwen Papadakis, age: 60, sex: female, manner: anxious}
setting: GP surgery, 10:40
briefing: A same-day appointment. She walks in unaided and sits down very carefully.
vitals: {heartRate: 80, bloodPressure: 134/80, respiratoryRate: 14, oxygenSaturation: 98, temperature: 36.6}

topics:
  spinning:
    name: Spinning or faintness
    examples: [Does the room spin?, Is the room spinning?, Does the room go round?]

symptoms:
  dizziness:
    answer: Yes, I keep having these awful dizzy spells. | I get terribly dizzy.
    onset: They started eight days ago. | Just over a week.
    onset-speed: Each one hits me suddenly, after a second or two. | They come on all at once.
    trigger: The first was when I rolled over in bed to turn off the alarm. | I'd just rolled over in bed.
    character: The whole room spins, like a fairground ride. It's not a faint feeling. | Everything spins round.
    severity: It's horrible. I have to grab hold of something. | Very bad while it lasts.
    timing: Each one's over in about twenty seconds, though it feels longer. I get three or four a day and I'm fine between. | Twenty seconds or so, a few times a day.
    progression: They're no worse, but they're not going. | About the same.
    aggravating: Rolling over in bed to my right, or looking up at a shelf. | Rolling over, or tipping my head back.
    positional: It's when I roll over to the right, lie back or look up. Just standing up from a chair doesn't do it. | Rolling over in bed, mostly.
    relieving: If I keep my head dead still, it stops. | Keeping still.
    exertional: Walking about doesn't bring it on. | It's not exercise that does it.
    treatments-tried: I tried travel sickness tablets. They only made me sleepy. | Some travel tablets, which didn't help.
    previous-episodes: No, never. That's what's so frightening. | I've not had it before.
  nausea-vomiting:
    answer: I feel sick for a few minutes afterwards, but I haven't vomited. | Just queasy after a spell.
    onset: Since the spells began. | This past week.
    timing: Only after a spell. | It soon passes.
  balance:
    answer: I'm unsteady during a spell. In between I walk normally, only carefully. | Only wobbly during a spell.
    onset: Since the spells began. | This past week.
  anxiety:
    answer: I've been in a state all week, waiting for the next one. | It's made me very nervous.
    onset: Only since this started. | The past week.

answers:
  complaint: I keep going dizzy, doctor, and it's really scaring me. | It's these dizzy spells.
  tell-more: They come out of the blue and I think, this is it. Then it goes and I feel silly. | I'm living in dread of the next one.
  ideas: I keep thinking they're little strokes. | Mini-strokes, I thought.
  concerns: My mother had a stroke and never spoke again. Or could it be a tumour? | A stroke, like Mum.
  expectations: Do I need a brain scan? I just want it to stop. | A scan, perhaps, and something to stop it.
  impact: I've had to cancel clients, and I daren't wash my hair. | I'm hardly doing anything.
  hearing: My hearing's perfectly good, in both ears. | I hear perfectly well.
  tinnitus: I've no ringing or buzzing. | No ringing.
  ear-pain: My ears don't hurt or feel blocked. | No earache or fullness.
  headache: I've had no headache, and I don't get migraines. | No headaches.
  weakness: Nothing's gone weak, and my face hasn't dropped. I keep checking in the mirror. | Nothing's gone weak.
  numbness: I've no numbness or tingling. | None.
  speech: My speech hasn't been slurred. | I'm talking normally.
  double-vision: I've not seen double. | No double vision.
  vision: Everything's a blur during a spell, but my sight's fine otherwise. | My eyesight's normal.
  swallowing: I can swallow normally. | No trouble.
  fainting: I've never blacked out. | No faints.
  palpitations: My heart doesn't race beforehand. | No palpitations.
  chest-pain: I've had no chest pain. | None.
  neck-stiffness: My neck's fine. I've never had neck or back trouble. | No neck problems.
  back-pain: My back's fine. | No back pain.
  injury: I did crack my head on a cupboard door two weeks ago. I wasn't knocked out. Oh no, is it that? | Only that bump on the cupboard.
  recent-illness: I haven't had a cold or a virus. | No recent bugs.
  sleep: I'm sleeping badly, propped up, because I'm scared to move. | Not well at all.
  orthopnoea: My breathing's fine lying down. | No trouble breathing.
  medical-history: Only thin bones, on a scan two years ago. | Just slightly thin bones.
  blood-pressure: My blood pressure's always been normal. | It's never been high.
  heart-history: I've never had heart trouble or a stroke. | None.
  diabetes: I'm not diabetic. | No.
  surgery: I've had no operations. | None.
  previous-care: I've not seen anyone about this. I had a bone scan two years ago. | You're the first.
  medication: I only take calcium and vitamin D. | Just calcium with vitamin D.
  supplements: Calcium with vitamin D, and two travel sickness tablets last week. | Only those.
  blood-thinners: I'm not on blood thinners. | None.
  allergies: I've no allergies. | None.
  family-history: My mother had a stroke at eighty-one. | Only Mum's stroke.
  smoking: I've never smoked. | No.
  alcohol: A glass of wine at weekends, and none this week. | Very little.
  recreational-drugs: I've never taken drugs. | Never.
  caffeine: Two coffees a day. | Not much.
  occupation: I make and hang curtains, so I'm often up a stepladder. | I'm a curtain maker.
  living-situation: I live with my husband. | With my husband.
  support: My husband's been very patient. | I have him to help.
  driving: I drive, but I haven't dared this week. | Not since this began.
  diet: We eat well, lots of fish and salad. | A healthy diet.
  exercise: I usually do Pilates. | Pilates, normally.
  obstetric-history: I had three children, all straightforward. | Three.
  sexual-history: Only my husband. | Just him.
  travel: I've not been away since last summer. | No recent trips.
  immunisation: I've had all my jabs. | Up to date.
  breathlessness: I'm not short of breath. | My breathing's fine.
  spinning: Yes, the whole room spins. It's not a faint feeling. | It all spins round, like a fairground ride.

findings:
  vertigo:
    label: True spinning vertigo
    weight: 2
    topics: [dizziness.character, spinning]
    tells: [spins]
    why: An illusion of movement points to the vestibular system rather than the circulation.
    question: What does the dizziness feel like?
    nudge: Ask what she means by dizzy.
    direction: The word covers several quite different sensations.
  brief:
    label: Lasts about twenty seconds
    weight: 3
    topics: [dizziness.timing]
    tells: [twenty seconds]
    why: Seconds suggest loose crystals, hours Ménière's disease or migraine, and days neuritis or stroke.
    question: How long does each spell last?
    nudge: Get her to time a single spell.
    direction: Duration is the most useful single fact about dizziness.
  positional:
    label: Provoked by rolling over in bed
    weight: 3
    topics: [dizziness.positional, dizziness.aggravating, dizziness.trigger]
    tells: [roll over, rolling over, rolled over]
    why: Rolling in bed moves the head against gravity without changing the blood pressure.
    question: What brings the dizziness on?
    nudge: Ask what sets a spell off.
    direction: Provoked and spontaneous spells have different causes.
  hearing:
    label: Hearing normal
    weight: 2
    topics: [hearing]
    tells: [perfectly]
    why: Hearing loss would suggest Ménière's disease, labyrinthitis or a schwannoma.
    question: Has your hearing changed?
    nudge: Ask about her hearing.
    direction: The organs of balance and hearing share a space, and some diseases take both.
  no-tinnitus:
    label: No tinnitus
    weight: 1
    topics: [tinnitus]
    tells: [ringing]
    why: The cochlea is not involved.
    question: Have you had any noises in your ears?
    nudge: Ask about noises in her ears.
    direction: It helps to show how much of the inner ear is affected.
  no-focal:
    label: No weakness
    weight: 1
    topics: [weakness]
    tells: [gone weak]
    why: Vertigo with any focal symptom is a posterior circulation stroke until shown otherwise.
    question: Have you had any weakness of your face or limbs?
    nudge: Screen for symptoms of a stroke in her face and limbs.
    direction: You need this before you can reassure her.
  knock:
    label: A minor knock to the head beforehand
    weight: 1
    topics: [injury]
    tells: [cupboard]
    why: Minor head trauma can dislodge otoconia.
    question: Have you had any injury to your head?
    nudge: Ask about recent bumps.
    direction: Any new dizziness should prompt a question about the head.

examination:
  cranial-nerves:
    finding: No nystagmus at rest or on gaze. Eye movements full, with no skew. Pupils, face, hearing and palate normal.
    required: Spontaneous or vertical nystagmus would point to another cause.
    nudge: Examine her eye movements and the other cranial nerves.
  gait:
    finding: Walks cautiously but normally, including heel to toe. Finger-nose accurate. Romberg's test negative.
    required: Normal gait and coordination argue against a cerebellar lesion.
    nudge: Watch her walk, and test her coordination.
  ent:
    required: Middle ear disease must be excluded.
    nudge: Look in her ears.

tests:
  dix-hallpike:
    essential: It reproduces the vertigo and identifies the canal and side.
    nudge: There is a manoeuvre that you can do on the couch to provoke a spell while you watch her eyes.
    report: With the right ear down, after three seconds, vertigo with upbeat nystagmus twisting towards the floor. It fades in 20 seconds and is weaker on repetition. The left side is negative.
  ct-head:
    inappropriate: The story is typical, the examination normal and the knock trivial.
  mri-head:
    inappropriate: Imaging is for atypical nystagmus, neurological signs or failed treatment.
  hints-exam:
    inappropriate: It is valid only in continuous vertigo with nystagmus at rest, and misleads otherwise.
  dexa:
    inappropriate: It has no bearing on her dizziness.
    report: T-score -1.6 at the hip.
reasonableTests: [audiometry, vitamin-d]

diagnosis:
  title: Benign paroxysmal positional vertigo
  code: H81.1
  synonyms: [BPPV, benign positional vertigo, positional vertigo, posterior canal BPPV, BPV, canalithiasis]
  giveaways: [Epley, otoconia, otolith]
  for:
    finding.brief: Spells of seconds
    finding.positional: Provoked by head position
    finding.hearing: Normal hearing
    test.dix-hallpike: Delayed, fatiguing torsional nystagmus

rivals:
  - title: Ménière's disease
    for: {finding.vertigo: Recurrent vertigo}
    against: {finding.brief: Seconds rather than hours, finding.hearing: Normal hearing}
  - title: Postural hypotension
    for: {finding.brief: Brief spells on moving}
    against: {finding.positional: Happens lying in bed, test.lying-standing-bp: No drop}
  - title: Posterior circulation stroke
    for: {finding.vertigo: New vertigo at 60}
    against: {finding.no-focal: No focal symptoms, exam.gait: Normal gait}

management:
  actions:
    reposition:
      label: Perform a repositioning manoeuvre
      weight: 3
      wordings: [Epley, Semont, repositioning manoeuvre, canalith repositioning, particle repositioning]
    exercises:
      label: Teach exercises for home
      weight: 2
      wordings: [Brandt-Daroff, vestibular exercises, home exercises, vestibular rehabilitation]
    explain:
      label: Explain that it is not a stroke, and that it may recur
      weight: 1
      wordings: [reassure, reassurance, explain diagnosis, leaflet]
    safety:
      label: Advise on driving, ladders and falls
      weight: 1
      wordings: [avoid driving, driving advice, avoid ladders, avoid heights, falls advice]
    review:
      label: Review in four weeks, or urgently for new neurological symptoms
      weight: 1
      wordings: [follow-up, safety-net, return if persists, red flags]
  harmful:
    sedatives:
      label: Prescribing regular vestibular sedatives
      penalty: 1
      why: They do not work for this, and cause drowsiness and falls.
      wordings: [prochlorperazine, Stemetil, cinnarizine, diazepam]
  modelPlan: Reassure her that this is not a stroke and needs no scan. Perform the Epley manoeuvre for the right ear today, and repeat in a week if needed. Teach Brandt-Daroff exercises. Avoid ladders, and avoid driving while spells can be provoked. Follow-up in four weeks if it persists, and at once for weakness, slurred speech, deafness or constant vertigo.

hints:
  thinking:
    - {needs: [], leadsTo: finding.vertigo, text: "Dizzy can mean faint, unsteady or moving. Find out which before anything else."}
    - {needs: [finding.vertigo], leadsTo: finding.brief, text: "That is the balance system. Its disorders are sorted by how long an attack lasts."}
    - {needs: [finding.brief, finding.positional], leadsTo: test.dix-hallpike, text: "If a movement brings it on at home, the same movement should bring it on here."}
  historyDone: It is brief, it follows particular head movements, and the hearing is untouched. That sounds mechanical.
  examinationDone: Between spells there is nothing to find, which is reassuring. You will have to provoke one.
  investigationsDone: A delay, a twist and a fade are what you would expect if something were settling in a tube of fluid.

teaching: Vertigo that lasts under a minute and is provoked by rolling over or looking up is BPPV. The Dix-Hallpike test confirms it and the Epley manoeuvre cures most people at once. Drugs and scans do not help. Nystagmus that is immediate, purely vertical or does not fade suggests a central cause.

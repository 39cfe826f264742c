format: 1
id: bernard-liang
title: Not so steady these days
specialty: Care of the elderly
difficulty: 2
presentation: falls
hintPool: 4

patient: {name: Bernard Liang, age: 72, sex: male, manner: stoical}
setting: Older people's day unit, 09:45
briefing: Referred by his GP after a trip in the garden. He has come at his wife's insistence and is already seated when you arrive.
vitals: {heartRate: 70, bloodPressure: 132/78, respiratoryRate: 14, oxygenSaturation: 98, temperature: 36.5}

topics:
  handwriting:
    name: Handwriting and fine tasks
    examples: [Has your handwriting changed?, Has your writing got smaller?, Any trouble with buttons?, Can you do up your buttons?]
  dreams:
    name: Acting out dreams
    examples: [Do you act out your dreams?, Do you have vivid dreams?, Do you shout or lash out in your sleep?, Do you have nightmares?]
  walking:
    name: How he walks
    examples: [How is your walking?, Are you slower than before?, Have you slowed down?, Do you shuffle when you walk?]

symptoms:
  balance:
    answer: I'm not as steady as I was. I don't make much of it. | My walking's not what it was.
    onset: Eighteen months, perhaps two years. | Getting on for two years.
    onset-speed: Very gradually. | It crept up.
    trigger: Nothing brought it on. | No cause that I know of.
    character: I've slowed right down. My steps have got short, and the right foot scuffs. | I've slowed down, and I shuffle.
    severity: I get about without a stick. | I manage.
    timing: It's much the same every day. | All the time.
    progression: A little worse each season. | Slowly worse.
    aggravating: Turning round, and getting out of a low chair. | Turns and tight spaces.
    relieving: I do better once I get going, or to a marching tune. | A good rhythm helps.
    treatments-tried: New shoes. They made no difference. | Only new shoes.
    previous-episodes: No, I was always a good walker. | Not before this.
  tremor:
    answer: My right hand shakes when it's lying in my lap. It stops when I pick something up. | A shake in the right hand, in my lap.
    onset: About two years. | A couple of years.
    site: Only the right hand. | The right.
    aggravating: Being watched, or worried. | Nerves make it worse.
    relieving: Using the hand. A drink makes no difference. | It stops when I use it.
  movement:
    answer: Everything moves, but my fingers are clumsy. Buttons take an age, and my handwriting's gone tiny. | Buttons are hard, and my handwriting's shrunk.
    onset: Over a year. | A year or more.
  stiffness:
    answer: My right arm and shoulder are stiff, all day long. Turning over in bed is a job. | Stiff down the right arm.
    onset: Eighteen months or so. | Over a year.
    timing: All day. It doesn't wear off. | Constant.
  smell-taste:
    answer: I can't smell a thing, and haven't for years. Not even my own roses. | I can't smell anything.
    onset: Six or seven years. | Years ago.
  sleep:
    answer: I'm told I act out my dreams, shouting and lashing about. My wife's moved to the spare bed. | I act out my dreams, apparently.
    onset: Five years or more. | Some years.
  constipation:
    answer: I'm constipated. Every third day, if I'm lucky. | Yes, rather constipated.
    onset: Several years. | Five years or so.
  bowel-habit:
    answer: I've been constipated for years. No recent change. | Constipated, as usual.
    onset: About five years. | A long time.
  voice-change:
    answer: My voice has gone quiet. People ask me to repeat myself. | It's softer than it was.
    onset: About a year. | The past year.
  speech:
    answer: I find my words all right, but I'm told I mumble. | Quiet, not slurred.
    onset: A year or so. | The past year.
  fatigue:
    answer: I tire sooner. Everything's an effort. | A bit tired.
    onset: A year or so. | This past year.

answers:
  complaint: I'm not so steady these days, and I had a trip. My wife thinks it needs looking into. | I'm a bit unsteady on my feet.
  tell-more: I'm seventy-two. One doesn't expect to skip about. | There's not a great deal to add.
  ideas: Age, and a bit of arthritis. | Wear and tear.
  concerns: I shouldn't like to become a burden. | Being a burden on my wife.
  expectations: If it's something, I'd sooner know. | A plain answer.
  impact: Dressing takes half an hour, and I've given up table tennis. | Things take longer.
  injury: I caught my toe on the path last month and grazed a knee. It's my only fall, and I didn't hit my head. | One trip, with no harm done.
  weakness: I'm not weak. It's more that my fingers won't get on with it. My handwriting's gone tiny. | The strength's there, but my handwriting's shrunk.
  dizziness: I don't get dizzy, even on standing. | No dizziness.
  fainting: I've never blacked out. | No faints.
  memory: My memory's sound. I still play bridge. | Sound enough for bridge.
  confusion: I'm never muddled. | My head's clear.
  psychosis: I don't see things that aren't there. | No hallucinations.
  incontinence: I've full control of my bladder. | No accidents.
  urinary: My waterworks are all right. Up once a night. | No real trouble.
  urinary-frequency: Once a night, as for years. | No urgency.
  numbness: My feet feel normal. | No numbness.
  vision: My sight's fine, and I can look down at stairs. | No trouble with my eyes.
  swallowing: I swallow all right. The pillow's a bit damp some mornings. | No choking.
  joint-pain: My right shoulder aches a little. Nothing else. | Only the shoulder.
  mood: I'm not depressed. People say I look glum, but I don't feel it. | I'm all right in myself.
  weight-change: My weight's steady. | No change.
  blood-in-stool: No blood. | None.
  exercise-tolerance: I can do a mile. It takes twice as long as it did. | A mile, given time.
  medical-history: Nothing to speak of. | I've been lucky.
  heart-history: No heart trouble or strokes. | None.
  surgery: A hernia, years ago. | Only a hernia.
  medication: Only a laxative, senna. I've never had sickness tablets or anything for the nerves. | Just senna. No sickness tablets or the like.
  supplements: Senna from the chemist. | Only senna.
  mental-health-history: I've never had any mental illness. | None.
  allergies: No allergies. | None.
  family-history: Nobody in the family had anything like this. | Nothing runs in the family.
  smoking: I've never smoked. | No.
  alcohol: One whisky on a Saturday. | Very little.
  recreational-drugs: No drugs. | Never.
  occupation: I'm a retired draughtsman. | I was in a drawing office.
  living-situation: I live with my wife, in a house with stairs. | With my wife.
  support: My wife does my cuffs. Otherwise I manage. | Only my wife.
  driving: I still drive, locally. | Yes, short trips.
  diet: Plain home cooking. Rice, fish and greens. | I eat properly.
  exercise: The garden, and a daily walk. | Walking.
  handedness: I'm right-handed. | The right.
  travel: I've not been away. | No travel.
  immunisation: I've had my jabs. | Up to date.
  sexual-history: Married forty-five years. | Only my wife.
  handwriting: My handwriting's gone tiny, and buttons take an age. | My fingers are clumsy, and my handwriting has shrunk.
  dreams: I'm told I act out my dreams, shouting and lashing about. It's been going on for years. | My wife says I fight in my dreams.
  walking: I've slowed right down, and my steps have got short. | I've slowed, and I shuffle rather.

findings:
  slow:
    label: Slow, short-stepped walking
    weight: 2
    topics: [balance.character, walking]
    tells: [slowed]
    why: Slowness with shrinking movements is bradykinesia, the essential feature.
    question: What is the unsteadiness like?
    nudge: Ask in what way his walking has changed.
    direction: Unsteady can mean weak, giddy, numb or something else again.
  tremor:
    label: Rest tremor of the right hand
    weight: 3
    topics: [tremor]
    tells: [lap]
    why: A one-sided tremor at rest that stops with action is typical; essential tremor does the opposite.
    question: Have you noticed any tremor?
    nudge: Ask whether his hands are steady.
    direction: When a shake appears tells you where it comes from.
  micrographia:
    label: Small handwriting and clumsy fingers
    weight: 2
    topics: [movement, weakness, handwriting]
    tells: [handwriting]
    why: Micrographia is bradykinesia on paper.
    question: Do you have any weakness or trouble using your hands?
    nudge: Ask about his grip and the use of his hands.
    direction: A problem of the legs alone differs from one of all movement.
  rigidity:
    label: One-sided stiffness
    weight: 1
    topics: [stiffness]
    tells: [stiff]
    why: Asymmetrical rigidity is often mistaken for a frozen shoulder.
    question: Do you have any stiffness?
    nudge: Ask how freely his limbs move, and whether they feel tight.
    direction: Note whether both sides are alike.
  anosmia:
    label: Lost his sense of smell years ago
    weight: 1
    topics: [smell-taste]
    tells: [can't smell]
    why: Hyposmia comes years before the motor signs, and is not caused by drugs or vascular disease.
    question: Has your sense of smell changed?
    nudge: Ask about his other senses, including his nose.
    direction: A change in another sense can help to date and place a problem with walking.
  dreams:
    label: Acts out his dreams
    weight: 2
    topics: [sleep, dreams]
    tells: [dreams]
    why: REM sleep behaviour disorder strongly predicts a synuclein disease.
    question: How do you sleep?
    nudge: Ask what his nights are like, and what his wife says of them.
    direction: What happens at night can help to explain what happens by day.
  no-drugs:
    label: Takes nothing but senna
    weight: 1
    topics: [medication]
    tells: [sickness tablets]
    why: Antiemetics and antipsychotics cause a reversible mimic.
    question: What medicines do you take?
    nudge: Check his medicines.
    direction: Some common drugs produce this very picture.
  cognition:
    label: Memory intact
    weight: 1
    topics: [memory]
    tells: [bridge]
    why: Early dementia would suggest Lewy body dementia or hydrocephalus.
    question: How is your memory?
    nudge: Ask about his memory.
    direction: Several disorders of gait come with a change in thinking.

examination:
  general: {finding: "A still face with infrequent blinking, and a soft, flat voice. Slightly stooped. Well nourished."}
  limb-neurology:
    finding: A slow, pill-rolling tremor of the resting right hand. Cogwheel rigidity, greater on the right. Finger taps are slow and shrink as he goes on. Power, reflexes and sensation normal. Plantars downgoing.
    required: Bradykinesia with rigidity or rest tremor makes the diagnosis.
    nudge: Feel the tone at his wrists, and watch him tap finger and thumb twenty times.
  gait:
    finding: Stooped, with short steps on a narrow base and no right arm swing. Turns in five steps. Recovers by himself when pulled backwards. No ataxia.
    required: The pattern separates this from hydrocephalus and cerebellar disease.
    nudge: Watch him rise, walk and turn, and look at his arms.
  cranial-nerves:
    finding: Reduced facial expression. Eye movements are full and brisk, including downwards. Cannot identify coffee by smell. Otherwise normal.
    required: A vertical gaze palsy would suggest progressive supranuclear palsy.
    nudge: Test his eye movements, especially up and down.

tests:
  lying-standing-bp:
    essential: The diagnosis is clinical. A postural drop adds to falls, worsens with treatment and, if severe and early, suggests multiple system atrophy.
    nudge: No scan is needed, but one bedside measurement belongs in every falls assessment.
    report: Lying 134/78. Standing 126/76 at one and three minutes, with no symptoms.
  dat-scan:
    inappropriate: It is for tremor that cannot be told from essential tremor. His signs are clear.
    report: Reduced uptake in both putamina, worse on the left.
  eeg:
    inappropriate: Nothing suggests seizures.
  nerve-conduction:
    inappropriate: Sensation, power and reflexes are normal.
reasonableTests: [b12-folate, vitamin-d, cognitive-test, mri-head, ct-head, dexa, phq-9]

diagnosis:
  title: Parkinson's disease
  code: G20
  synonyms: [Parkinson's, Parkinson disease, idiopathic Parkinson's disease, Parkinsons, PD, idiopathic parkinsonism]
  giveaways: [Parkinson, parkinsonism, parkinsonian, levodopa]
  for:
    finding.tremor: One-sided rest tremor
    finding.micrographia: Micrographia
    finding.dreams: Dream enactment
    exam.limb-neurology: Asymmetrical bradykinesia and rigidity

rivals:
  - title: Essential tremor
    for: {finding.tremor: A shaking hand}
    against: {exam.limb-neurology: Present at rest and with bradykinesia}
  - title: Normal pressure hydrocephalus
    for: {finding.slow: A shuffling gait}
    against: {finding.cognition: Memory intact, answer.incontinence: Continent, exam.gait: Narrow base and lost arm swing}
  - title: Drug-induced parkinsonism
    for: {finding.rigidity: Slow and stiff}
    against: {finding.no-drugs: No culprit drug, finding.anosmia: Years of anosmia}

management:
  actions:
    refer:
      label: Refer, untreated, to a movement disorder specialist
      weight: 3
      wordings: [neurology, neurologist, movement disorder, Parkinson's clinic, Parkinson's specialist, geriatrician]
    levodopa:
      label: Offer levodopa once the specialist confirms it
      weight: 3
      wordings: [levodopa, co-careldopa, co-beneldopa, Sinemet, Madopar, L-dopa]
    therapy:
      label: Arrange physiotherapy, occupational and speech therapy
      weight: 2
      wordings: [physiotherapy, physio, occupational therapy, speech therapy, falls assessment]
    nurse:
      label: Give information and a specialist nurse
      weight: 1
      wordings: [specialist nurse, Parkinson's nurse, Parkinson's UK, support group]
    driving:
      label: Tell him to inform the DVLA
      weight: 1
      wordings: [DVLA, driving advice, inform insurer, driving assessment]
    non-motor:
      label: Treat the constipation and sleep disorder
      weight: 1
      wordings: [laxative, macrogol, melatonin, treat constipation]
  harmful:
    blockers:
      label: Giving a dopamine antagonist
      penalty: 2
      why: It would make him much stiffer and slower.
      wordings: [metoclopramide, prochlorperazine, haloperidol, risperidone]
  modelPlan: Explain the likely diagnosis to him and his wife. Refer promptly, untreated, to the movement disorder clinic, where levodopa is first choice since his daily life is affected. Physiotherapy, occupational therapy and speech therapy, with a specialist nurse. Macrogol for constipation, and make the bedroom safe. He must inform the DVLA and his insurer.

hints:
  thinking:
    - {needs: [], leadsTo: finding.slow, text: "A trip is an event, not a diagnosis. Ask how his walking differs from what it used to be."}
    - {needs: [finding.slow], leadsTo: finding.tremor, text: "His movements have become small. See whether his hands are affected as well as his legs."}
    - {needs: [finding.tremor], leadsTo: finding.no-drugs, text: "Before calling this degenerative, make sure that nobody has prescribed it."}
    - {needs: [finding.tremor], leadsTo: exam.limb-neurology, text: "A shake alone proves little. What matters is whether repeated movements fade."}
  historyDone: His nose and his sleep changed years ago, and then one side became slow, stiff and shaky. It is all one process.
  examinationDone: Strength and reflexes are normal, so this is not the motor pathway itself. Think of the system that scales movement.
  investigationsDone: His pressure holds when he stands. No test will make this diagnosis, so rely on what you saw.

teaching: Parkinsonism is bradykinesia with rigidity or rest tremor. Asymmetry, anosmia and dream enactment favour Parkinson's disease. Early repeated falls, gaze palsy, severe autonomic failure or early dementia suggest something else. Check for dopamine-blocking drugs and refer untreated. Once started, levodopa must never be stopped abruptly.

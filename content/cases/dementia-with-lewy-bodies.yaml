format: 1
id: arthur-kaminski
title: His mind is not what it was
specialty: Care of the elderly
difficulty: 3
presentation: memory-problems
hintPool: 5

patient: {name: Arthur Kaminski, age: 75, sex: male, manner: calm, speaker: {name: Pauline Kaminski, relation: wife}}
setting: Memory clinic, 14:15
briefing: Referred with a decline in his memory and thinking. He sits quietly and asks his wife to explain. She has brought a notebook.
vitals: {heartRate: 68, bloodPressure: 136/78, respiratoryRate: 14, oxygenSaturation: 97, temperature: 36.4}

topics:
  difficulties:
    name: What he finds hard
    examples: [What sort of things does he find hard?, What sort of things does he forget?, Does he misjudge distances?]
  dreams:
    name: Acting out dreams
    examples: [Does he act out his dreams?, Does he shout or thrash about in his sleep?, Does he have vivid dreams or nightmares?]
  antipsychotics:
    name: Past antipsychotics
    examples: [Has he ever had antipsychotics?, Has he ever been given a sedative?, Has he had haloperidol or risperidone?]
  slowness:
    name: Slowness
    examples: [Has he slowed down?, Are his movements slower?, Does he shuffle?]
  personality:
    name: Personality
    examples: [Has his personality changed?, Has his behaviour changed?, Has he become disinhibited?]
  getting-lost:
    name: Getting lost
    examples: [Does he get lost?, Does he wander?, Can he find his way around?]

symptoms:
  memory:
    answer: His memory isn't what it was, nor his thinking generally. | He's become forgetful and slow to think.
    onset: About eighteen months ago. | A year and a half.
    onset-speed: Gradually. There was no one day. | It came on slowly.
    trigger: Nothing that I could identify. | There was no illness or accident.
    character: With a prompt, he often remembers. It's more that he can't judge where things are, or work the remote. | He can't judge spaces, or work things out.
    severity: At his worst he can't follow a sentence. | Bad enough that I don't leave him.
    timing: It varies enormously. He can be his old self at breakfast and staring blankly by lunch. | It varies, even within a day.
    progression: Overall he's worse than a year ago. | A gradual decline overall.
    aggravating: Dim light, and being tired. | Evenings are harder.
    relieving: A quiet, well-lit room helps. | Calm and good light.
    treatments-tried: He's had antibiotics twice, in case it was his water. They made no difference. | Only antibiotics, to no effect.
    previous-episodes: No, he had a very clear mind. | Never before this.
  confusion:
    answer: It varies so much. He's lucid one hour, then drowsy and staring the next. | It varies from hour to hour.
    onset: For over a year. | More than a year.
    timing: Several times a week, for an hour or two. | Most days, lately.
  psychosis:
    answer: He sees children in the sitting room, quite clearly. They never speak, and he isn't frightened. | He sees silent children in the house.
    onset: About a year. | Since last winter.
    timing: Most evenings. | Four or five times a week.
    character: Fully formed, in old-fashioned clothes. Once it was a cat. | Detailed and lifelike.
  sleep:
    answer: He acts out his dreams, shouting and punching. I've moved to the spare room. | He acts out his dreams.
    onset: That began six or seven years ago, long before the rest. | Years ago.
    timing: Two or three nights a week, towards morning. | A few nights a week.
  balance:
    answer: He's slowed down and he shuffles. He's fallen twice. | He shuffles now.
    onset: In the last six months, well after his thinking changed. | About six months.
  stiffness:
    answer: He's stiff and slow getting out of a chair, and he shuffles. | Stiff, and he shuffles.
    onset: Six months. | Since the summer.
  concentration:
    answer: His attention varies. Sometimes he simply drifts off mid-sentence. | It varies a great deal.
    onset: Over a year. | From early on.
  dizziness:
    answer: He goes light-headed when he gets up from a chair. | Light-headed on standing.
    onset: About a year. | A year or so.
  constipation:
    answer: He's constipated, and goes every third day. | He's quite constipated.
    onset: Five years or more. | For years.
  smell-taste:
    answer: He's lost his sense of smell. He can't smell his own roses. | He can't smell anything.
    onset: Many years ago. | Perhaps eight years.
  fatigue:
    answer: He naps for two or three hours in the day. | He's very sleepy by day.
    onset: The past year. | About a year.
  voice-change:
    answer: His voice has become softer. | He speaks more quietly.
    onset: A few months. | Six months.

answers:
  complaint: Arthur's mind is not what it was. I'd like to understand why. | It's his memory and his thinking.
  tell-more: It doesn't seem like what my friends' husbands have. I've been writing things down, if you'd care to ask. | It's an odd picture, and hard to sum up.
  animals: We have no pets. | None.
  ideas: The GP suggested Alzheimer's. I'm not convinced. | I don't think it's ordinary forgetfulness.
  concerns: That I shan't be able to keep him at home. | Whether I can go on managing.
  expectations: A proper diagnosis, and whatever may help. | To know what we're facing.
  impact: He can't manage money or the telephone, and I help with his buttons. | He needs me for most things now.
  bowel-habit: His bowels are sluggish, and have been for years. | He's usually constipated.
  injury: He's fallen twice, without hitting his head or being hurt. | Two falls, with no injury.
  tremor: He has no real tremor. | His hands don't shake.
  movement: He can move everything, only slowly. | He's just slow.
  fainting: He hasn't actually fainted. | No blackouts.
  seizure: He's had no jerking or tongue biting. | No fits.
  weakness: He's had no weakness down one side. | Nothing like a stroke.
  speech: He finds his words well enough. | His language is fine.
  vision: The optician says that his eyes are good. | His eyesight's fine.
  visual-phenomena: No flashes or zigzags. But he does see children in the room who aren't there. | Not lights. He sees children.
  incontinence: He's continent. | No accidents.
  urinary: He's up once at night, with no burning. | Nothing new there.
  fever: He's had no fever. | None.
  mood: He's a little flat, but says he isn't sad. | Not depressed, I think.
  enjoyment: He still enjoys his music. | He likes his records.
  harm-to-others: He's the gentlest of men, and would never mean to hurt anyone. | He's never aggressive.
  safety-at-home: We're both safe. He's never raised a hand while awake. | Neither of us is afraid.
  medical-history: Only a hernia. He's been very healthy. | Nothing but the hernia.
  heart-history: He's had no strokes or heart trouble. | None.
  surgery: He had a hernia repaired last spring. | Just the hernia.
  admissions: He was in for a hernia last spring. They gave him haloperidol one night, and he went rigid and wouldn't wake for two days. | Last spring, when haloperidol made him rigid.
  previous-care: The GP has tested his water several times. It's always clear. | Only urine tests.
  antibiotics: He had two courses last year, to no effect. | None for months.
  medication: He takes only a laxative. | Just Laxido.
  allergies: Not an allergy exactly, but one dose of haloperidol left him rigid and barely conscious for two days. | He reacted dreadfully to haloperidol.
  family-history: There's nothing like it in his family. | Nothing relevant.
  smoking: He's never smoked. | Never.
  alcohol: He has half a pint on Sundays. | Very little.
  recreational-drugs: He's never taken drugs. | None.
  occupation: He's a retired draughtsman. | He did technical drawing.
  living-situation: He lives with me, in a house with stairs. | It's the two of us.
  support: I do it all, and I am tired. Our son is in Canada. | There's only me.
  driving: He stopped driving after clipping two parked cars. He still has his licence. | He no longer drives.
  diet: He eats what I cook, and eats well. | A normal diet.
  travel: We haven't travelled for three years. | No trips.
  immunisation: He's had all his vaccinations. | Up to date.
  sexual-history: We've been married fifty-one years, with nobody else. | Only me.
  difficulties: With a prompt, he often remembers. It's more that he can't judge where things are, or work the remote. | He can't judge spaces, though his recall isn't too bad.
  dreams: He acts out his dreams, shouting and punching. It began six or seven years ago. | He acts out his dreams, and has for years.
  antipsychotics: He had one dose of haloperidol in hospital last spring. It left him rigid and barely conscious for two days. | Haloperidol, once, and he reacted dreadfully.
  slowness: He's slowed down a great deal in six months, and he shuffles. | He's slow, and he shuffles.
  personality: He's quieter than he was, but as courteous as ever. | He's the same gentle man.
  getting-lost: He doesn't wander, and he no longer goes out without me. | I'm always with him when he's out.

findings:
  fluctuation:
    label: Alertness and attention fluctuate
    weight: 3
    topics: [memory.timing, confusion, concentration]
    tells: [varies]
    why: Fluctuating cognition is a core feature, and is often mistaken for repeated delirium.
    question: Does his memory problem come and go?
    nudge: Ask whether he is the same all day.
    direction: The pattern over hours is as telling as the pattern over years.
  hallucinations:
    label: Detailed visual hallucinations
    weight: 3
    topics: [psychosis, visual-phenomena]
    tells: [children]
    why: Recurrent, well-formed visions early in the illness are a core feature.
    question: Does he ever see things that aren't there?
    nudge: Ask about unusual perceptions.
    direction: Their presence, and their kind, separate the causes of decline.
  rem:
    label: Acts out his dreams
    weight: 3
    topics: [sleep, dreams]
    tells: [acts out]
    why: REM sleep behaviour disorder is a core feature and can come years before the rest.
    question: How does he sleep?
    nudge: Ask his wife what his nights are like.
    direction: The earliest sign may be one that only she could have seen.
  parkinsonism:
    label: A slow, shuffling walk
    weight: 2
    topics: [balance, stiffness, slowness]
    tells: [shuffles]
    why: Parkinsonism that follows the cognitive change is a core feature.
    question: Has his walking changed?
    nudge: Ask how he gets about.
    direction: Some diseases of thinking also affect movement.
  sensitivity:
    label: A severe reaction to an antipsychotic
    weight: 3
    topics: [allergies, admissions, antipsychotics]
    tells: [haloperidol]
    why: Antipsychotic sensitivity supports the diagnosis, and another dose could kill him.
    question: Has he ever had an allergy or bad reaction to a medicine?
    nudge: Ask about reactions to medicines, and about hospital stays.
    direction: A past reaction can be both a clue and a warning.
  visuospatial:
    label: Spatial judgement is worse than recall
    weight: 2
    topics: [memory.character, difficulties]
    tells: [can't judge]
    why: Visuospatial and executive skills fail before memory does.
    question: What sort of things does he find hard?
    nudge: Ask for examples of what he finds hard.
    direction: Families call every kind of difficulty memory.
  autonomic:
    label: Light-headed on standing
    weight: 1
    topics: [dizziness]
    tells: [light-headed]
    why: Autonomic failure is common and adds to his falls.
    question: Does he get dizzy?
    nudge: Ask about dizziness.
    direction: The nerves that run the circulation may be involved too.

examination:
  cognition:
    finding: Oriented to place and month. Attention drifts, and he stares for half a minute. Recalls two of three words, and the third with a cue. Cannot copy overlapping pentagons or set out a clock face.
    required: Attention and construction are worse than recall.
    nudge: Test drawing and attention, and not only recall.
  limb-neurology:
    finding: Mild, symmetrical cogwheel rigidity. Finger taps are slow and fade. No rest tremor. Power and reflexes normal.
    required: It confirms parkinsonism.
    nudge: Feel the tone in his arms and watch him tap his fingers.
  gait:
    finding: Stooped, with short steps on a narrow base and little arm swing. Takes five steps to turn. No ataxia.
    required: It shows the kind of gait disorder and his risk of falls.
    nudge: Watch him walk and turn.
  mental-state: {finding: Courteous and quiet. Not depressed. He describes small figures who visit at home and half accepts that they are not real. No delusions.}
  cranial-nerves: {finding: Reduced facial expression and blinking. A soft voice. Vertical gaze is full. Sense of smell absent.}
  general: {finding: Well cared for. He sits very still with little expression.}

tests:
  cognitive-test:
    essential: It shows the pattern of the deficit.
    nudge: Use a formal test that scores each domain.
    report: ACE-III 70 out of 100. Attention 11/18, memory 21/26, fluency 7/14, language 24/26, visuospatial 7/16.
  mri-head:
    essential: It excludes a subdural collection, hydrocephalus and vascular disease.
    alternatives: [ct-head]
    nudge: Exclude a structural cause.
    report: Volume is normal for age, and the hippocampi are preserved. No infarct, collection or hydrocephalus.
    picture: normal
  lying-standing-bp:
    essential: A postural drop is common, treatable and a cause of falls.
    nudge: Measure his blood pressure in two positions.
    report: Lying 140/80. Standing 108/66 at three minutes, with no rise in pulse.
  dat-scan:
    reasonable: It supports the diagnosis where there is doubt.
    report: Reduced uptake in both putamina.
  sleep-study:
    reasonable: It can confirm the sleep disorder.
    report: Muscle tone persists during REM sleep, with punching movements. No significant apnoea.
  delirium-screen:
    reasonable: Delirium must be considered, though the test cannot tell the two apart.
    report: 4AT score 5, for inattention and fluctuation.
  eeg:
    reasonable: Staring spells could be seizures.
    report: Posterior slowing that waxes and wanes. No epileptiform activity.
  epworth:
    reasonable: It measures his sleepiness.
    report: Score 15.
  tilt-test:
    inappropriate: A bedside measurement gives the same answer.
    report: A sustained fall of 35 mmHg, with little change in pulse.
  lumbar-puncture:
    inappropriate: Nothing suggests infection or hydrocephalus.
reasonableTests: [b12-folate, urine-culture, phq-9, syphilis-serology, ambulatory-ecg, vitamin-d, chest-xray, lipids, ferritin, ambulatory-bp]

diagnosis:
  title: Dementia with Lewy bodies
  code: G31.83
  synonyms: [Lewy body dementia, DLB, LBD, Lewy body disease, diffuse Lewy body disease]
  giveaways: [Lewy, synuclein]
  for:
    finding.fluctuation: Fluctuating alertness
    finding.hallucinations: Formed visual hallucinations
    finding.rem: Dream enactment
    exam.limb-neurology: Parkinsonism

rivals:
  - title: Alzheimer's disease
    for: {briefing: Gradual cognitive decline}
    against: {test.cognitive-test: Memory relatively spared, finding.hallucinations: Early hallucinations}
  - title: Parkinson's disease dementia
    for: {finding.parkinsonism: Parkinsonism}
    against: {answer.balance.onset: Thinking changed a year before movement}
  - title: Delirium
    for: {finding.fluctuation: Fluctuating attention}
    against: {answer.memory.onset: Eighteen months long, test.crp: No acute illness}

management:
  actions:
    drug:
      label: Start a cholinesterase inhibitor
      weight: 3
      wordings: [rivastigmine, donepezil, cholinesterase inhibitor, acetylcholinesterase inhibitor]
    alert:
      label: Avoid antipsychotics, and record his sensitivity
      weight: 3
      wordings: [avoid antipsychotics, avoid haloperidol, avoid neuroleptics, antipsychotic sensitivity, neuroleptic sensitivity]
    sleep:
      label: Treat the sleep disorder and make the bedroom safe
      weight: 2
      wordings: [melatonin, clonazepam, bedroom safety, sleep safety]
    falls:
      label: Reduce his risk of falls
      weight: 2
      wordings: [physiotherapy, falls assessment, occupational therapy, postural hypotension, falls prevention]
    carer:
      label: Support his wife
      weight: 2
      wordings: [carer's assessment, carer support, respite, Admiral nurse, social services]
    legal:
      label: Plan ahead and inform the DVLA
      weight: 1
      wordings: [power of attorney, advance care planning, DVLA, LPA]
  harmful:
    antipsychotic:
      label: Giving a dopamine-blocking antipsychotic
      penalty: 3
      why: It can cause irreversible rigidity, coma and death.
      wordings: [give haloperidol, start haloperidol, risperidone, olanzapine]
    anticholinergic:
      label: Giving an anticholinergic
      penalty: 2
      why: It worsens confusion and hallucinations.
      wordings: [procyclidine, oxybutynin, amitriptyline]
  modelPlan: Explain the diagnosis. Start rivastigmine after an ECG. Avoid antipsychotics, and put an alert on his record. Melatonin and bedroom safety. Physiotherapy and occupational therapy, with fluids and slow rising for his postural drop. A carer's assessment and respite for his wife. Discuss power of attorney and inform the DVLA.

hints:
  thinking:
    - needs: []
      leadsTo: finding.fluctuation
      text: Not every decline is the common kind. Start by asking how steady it is within a single day.
    - needs: [finding.fluctuation]
      leadsTo: finding.hallucinations
      text: That sounds like delirium, but it has lasted too long. Ask what else delirious people experience.
    - needs: [finding.hallucinations]
      leadsTo: finding.sensitivity
      text: Someone will be tempted to medicate those visions. Find out whether anyone has already tried.
    - needs: [finding.fluctuation, finding.hallucinations]
      leadsTo: finding.rem
      text: Two more features would complete the set. One of them happens at night.
  historyDone: Alertness, perception, sleep and movement are all affected, and recall least of all. Note which came first.
  examinationDone: He has the signs of a movement disorder, and a mind that fails at shapes before it fails at words.
  investigationsDone: The memory structures are spared on the scan and on the scores, and his autonomic nerves are involved.

teaching: The four core features are fluctuating cognition, formed visual hallucinations, REM sleep behaviour disorder and parkinsonism. Two make the diagnosis probable, and each must be asked about. If dementia comes before or within a year of the parkinsonism, it is dementia with Lewy bodies. Cholinesterase inhibitors often work well, and antipsychotics can be lethal.

format: 1
id: beryl-anand
title: Getting forgetful
specialty: Care of the elderly
difficulty: 1
presentation: memory-problems
hintPool: 3

patient: {name: Beryl Anand, age: 79, sex: female, manner: chatty, speaker: {name: Priya Anand, relation: daughter}}
setting: Memory clinic, 10:30
briefing: Referred by her GP because of forgetfulness. She greets you warmly, says that there is nothing the matter, and is happy for her daughter to do the talking.
vitals: {heartRate: 72, bloodPressure: 132/76, respiratoryRate: 14, oxygenSaturation: 97, temperature: 36.5}

topics:
  getting-lost:
    name: Getting lost
    examples: [Has she ever got lost?, Does she wander?, Can she find her way around?]
  daily-tasks:
    name: Money and cooking
    examples: [Can she manage her finances?, Does she leave the cooker on?, Can she cook for herself?, Does she handle her own money?]
  repeating:
    name: Repeating herself
    examples: [Does she repeat herself?, Is it her short-term or long-term memory?, What sort of things does she forget?]
  personality:
    name: Personality
    examples: [Has her personality changed?, Has her behaviour changed?, Has she become disinhibited or aggressive?]

symptoms:
  memory:
    answer: Her memory's really not good, though she'll tell you it's marvellous. | She's become very forgetful.
    onset: Looking back, about two years. We laughed it off at first. | Two years, or a bit more.
    onset-speed: So gradually that I couldn't give you a date. It's been a slow, smooth slide. | It crept up on us, a slow slide.
    trigger: There was no illness or fall or anything to start it. | Nothing set it off.
    character: It's recent things. She'll ask the same question five times, but she can name everyone in her class from 1955. | She asks the same question over and over, but the old days are clear.
    severity: She forgot my son's visit the same afternoon. She still knows us all. | Whole conversations just vanish.
    timing: She's much the same from day to day, and hour to hour. | The same from day to day.
    progression: It's been a slow, smooth slide. No sudden drops. | A slow slide, without steps.
    aggravating: She's worse anywhere unfamiliar. | New places throw her.
    relieving: Routine helps, and the big calendar I put up. | Keeping to her routine.
    treatments-tried: Notes on the fridge, and crosswords. She forgets to read the notes. | Only reminders.
    previous-episodes: Never. She was the one who remembered all the birthdays. | No, she was very sharp.
  speech:
    answer: She chats away, but she loses words. The kettle's "the water thing". | She loses words for everyday things.
    onset: The past year. | About a year.
  confusion:
    answer: She muddles the days, and she got lost coming home from the shops. She's never drowsy. | She got lost near home, and mixes up dates.
    onset: The dates for a year. The shops was in November. | Over the past year.

answers:
  complaint: Mum's getting forgetful. She doesn't think so, do you, Mum? But we've all noticed. | It's her memory. We've all noticed.
  tell-more: She covers it beautifully. Ten minutes with her and you'd think I was making it up. | She puts on a very good show.
  ideas: My brother says it's just age. I think it's more than that. | I think it's some kind of dementia.
  concerns: That she'll come to harm on her own. And she made me promise, no care home. | Whether she's safe alone.
  expectations: A name for it, and to know what help there is. | Some answers, and a plan.
  impact: I've had to take over her bills, and she's left the hob on twice. She washes and dresses perfectly well. | I do her bills now, and she's left the hob on.
  support: I go in daily, and I do her bills since the gas was nearly cut off. We've no carers or power of attorney. | Just me. I do the shopping and the bills.
  driving: She still drives to the shops, and she got lost on the way home in November. We haven't told anyone. | She drives, though she got lost once.
  psychosis: No, she's never seen or heard things that aren't there. | She's never seen things.
  mood: She's cheerful as anything. Not low at all. | She's cheerful.
  enjoyment: She still loves her garden and her singing group. | She enjoys things as much as ever.
  anxiety: She gets a bit flustered if plans change, that's all. | Only when flustered.
  concentration: She can follow a chat, but she loses the plot of a film. | She loses the thread of long things.
  sleep: She sleeps soundly. No shouting or thrashing, and I've stayed over plenty. | She sleeps peacefully.
  balance: She's steady as a rock, and walks faster than I do. | Her walking's normal.
  tremor: No, there's no shaking or slowness. | No tremor.
  injury: She's had no falls or bangs on the head. | No falls.
  incontinence: No, she's had no accidents. | She's fully continent.
  weakness: She's never had any weakness or a drooping face. | Nothing like that.
  headache: She never complains of headaches. | No headaches.
  hearing: Her hearing was tested last year, and it's good. | She hears well.
  vision: She sees well in her glasses. | Her eyes are fine.
  appetite: She eats well if it's put in front of her. | Her appetite's good.
  weight-change: She's lost a pound or two, no more. | About the same.
  temperature-intolerance: She doesn't feel the cold particularly. | No change there.
  safety-at-home: Nobody's harming her or taking her money. It's accidents I worry about. | No one's mistreating her.
  medical-history: Just a bit of arthritis in her thumbs. She's hardly been ill. | Only her thumbs.
  joint-pain: Her thumbs ache after gardening. | Only her thumbs.
  heart-history: She's never had a stroke, a mini-stroke or heart trouble. | No strokes or heart problems.
  blood-pressure: Her blood pressure's always been good. | It's normal.
  mental-health-history: She's never had depression, even after Dad died. | Nothing like that.
  surgery: She had both cataracts done. | Only her cataracts.
  previous-care: The GP did a short quiz, which she didn't do well on, and sent us here. | Only the GP.
  medication: Only a gel for her thumbs. No sleeping pills or bladder tablets. | Just a gel, and no sleeping pills.
  supplements: She has vitamin D, when she remembers. | Only vitamin D.
  anti-inflammatories: Only an ibuprofen gel, now and then. | Just the gel.
  adherence: She'd never remember tablets unless I gave them to her. | She'd need prompting.
  allergies: She's no allergies. | None.
  family-history: Her own mother went the same way, in her late eighties. | Gran was forgetful at the end.
  smoking: She's never smoked. | Never.
  alcohol: She has a sherry at Christmas, and I'd know if there were more. | Almost none.
  recreational-drugs: Mum? Goodness, no drugs. | Never.
  occupation: She was a bookkeeper until she retired, and never a penny out. | A retired bookkeeper.
  living-situation: She lives alone, in the house she's had for fifty years. Dad died six years ago. | On her own, near me.
  exercise: She gardens and walks most days. | She's quite active.
  diet: She eats everything. I bring most of her dinners now. | A good mixed diet.
  travel: She's not been abroad for years. | No travel.
  immunisation: She's had all her jabs. I take her. | Up to date.
  sexual-history: There's been no one since Dad. | Nobody.
  obstetric-history: She had two of us, me and my brother. | Two children.
  getting-lost: She got lost coming home from the shops in November, on a road she's known for fifty years. | She got lost once, near home.
  daily-tasks: I've had to take over her bills, and she's left the hob on twice. | I do her bills now, and the hob worries me.
  repeating: She'll ask the same question five times in an hour, but the old days are clear as a bell. | It's the same question over and over. Old memories are fine.
  personality: Her personality's just the same. She's as warm and polite as ever. | She's still very much herself.

findings:
  episodic:
    label: Forgets recent events, with old memories spared
    weight: 3
    topics: [memory.character, repeating]
    tells: [same question]
    why: The hippocampus is affected first, so new memories are not laid down.
    question: What sort of things does she forget?
    nudge: Ask for examples of what she forgets.
    direction: The kind of thing that is lost shows which part of the brain is failing.
  gradual:
    label: A slow, smooth decline
    weight: 3
    topics: [memory.progression, memory.onset-speed]
    tells: [slide]
    why: Steps would suggest vascular disease, and weeks would suggest something else altogether.
    question: Has her memory been getting worse?
    nudge: Find out how it has changed over time.
    direction: The shape of the decline separates the causes.
  stable:
    label: No fluctuation
    weight: 1
    topics: [memory.timing]
    tells: [day to day]
    why: Marked fluctuation suggests delirium or Lewy body disease.
    question: Does the forgetfulness come and go?
    nudge: Ask whether she has good and bad spells.
    direction: Variation over hours would point elsewhere.
  function:
    label: Can no longer manage money
    weight: 3
    topics: [impact, support, daily-tasks]
    tells: [bills]
    why: Loss of everyday function separates dementia from mild cognitive impairment.
    question: How does it affect her daily life?
    nudge: Ask what she can no longer do for herself.
    direction: The line between ageing and illness is drawn by function.
  lost:
    label: Got lost near home
    weight: 2
    topics: [confusion, driving, getting-lost]
    tells: [got lost]
    why: Disorientation on familiar ground shows a second domain and a real risk.
    question: Does she still drive?
    nudge: Ask how she manages at the wheel.
    direction: It tests both her navigation and her safety.
  words:
    label: Trouble finding words
    weight: 1
    topics: [speech]
    tells: [loses words]
    why: Language is affected as the disease spreads across the temporal lobe.
    question: Has her speech changed?
    nudge: Ask about her language.
    direction: Look for trouble in abilities other than memory.
  no-hallucinations:
    label: No hallucinations
    weight: 1
    topics: [psychosis]
    tells: [never seen]
    why: Early visual hallucinations would suggest Lewy body disease.
    question: Does she ever see things that aren't there?
    nudge: Ask about unusual perceptions.
    direction: They mark out one of the look-alikes.
  mood:
    label: Not depressed
    weight: 1
    topics: [mood]
    tells: [cheerful]
    why: Depression is a treatable mimic.
    question: How is her mood?
    nudge: Ask about her spirits.
    direction: A treatable condition can look just like this.
  drugs:
    label: No sedative or anticholinergic medicines
    weight: 1
    topics: [medication]
    tells: [sleeping pills]
    why: Medicines are a common, reversible cause of poor memory.
    question: What medicines does she take?
    nudge: Review her medicines.
    direction: Some prescriptions cloud the mind.

examination:
  cognition:
    finding: Alert and attentive. Wrong about the date and month. Repeats three words but recalls none after five minutes, even with cues. Cannot name a watch strap. Turns to her daughter for answers.
    required: It shows failure to store new memories, with attention preserved.
    nudge: Test her orientation and delayed recall yourself.
  limb-neurology:
    finding: Tone, power and reflexes normal and symmetrical. No tremor, rigidity or slowness.
    required: Focal or parkinsonian signs would suggest another cause.
    nudge: Check her limbs for stiffness and asymmetry.
  mental-state:
    finding: Well groomed, warm and sociable. Mood bright. Tells the same story twice. No delusions or hallucinations. Little insight into her difficulties.
    required: It excludes depression and psychosis.
    nudge: Assess her mood and insight directly.
  joints: {finding: Bony squaring at the base of both thumbs. No synovitis.}
  eyes:
    finding: Acuity 6/9 in each eye. Lens implants on both sides. Pupils, discs and retinas normal.

tests:
  cognitive-test:
    essential: A validated test measures the deficit and its pattern.
    nudge: Put a number on it with a formal test.
    report: ACE-III 68 out of 100. Attention 14/18, memory 9/26, fluency 8/14, language 22/26, visuospatial 15/16.
  tft:
    essential: Hypothyroidism is a reversible mimic.
    nudge: Exclude a sluggish gland.
  b12-folate:
    essential: Deficiency is a reversible mimic.
    nudge: Check the vitamins that nerves depend on.
  mri-head:
    essential: Imaging excludes a structural cause and supports the subtype.
    alternatives: [ct-head]
    nudge: Look at the structure of her brain.
    report: Generalised loss of volume, most marked in both hippocampi. No infarct, mass or significant small vessel disease.
    picture: {atrophy: true}
  ct-head:
    reasonable: It does the job when MRI is unsuitable.
    report: Widened sulci, with loss of volume in the medial temporal lobes. No infarct, mass or collection.
    picture: {atrophy: true}
  delirium-screen:
    reasonable: It helps to exclude delirium.
    report: 4AT score 1, for an error in orientation. No acute change or fluctuation.
  pet-ct:
    inappropriate: It is kept for cases that remain uncertain.
    report: Reduced uptake in both temporoparietal regions.
  dat-scan:
    inappropriate: She has no feature of Lewy body disease.
  eeg:
    inappropriate: Nothing suggests seizures or a rapid dementia.
  hand-xray:
    inappropriate: Her thumbs are not today's problem.
    report: Narrowing and osteophytes at the base of both thumbs. No erosion.
reasonableTests: [phq-9, lipids, syphilis-serology, audiometry, vitamin-d, alcohol-audit, urine-culture, chest-xray, ferritin, gad-7]

diagnosis:
  title: Alzheimer's disease
  code: G30
  synonyms: [Alzheimer's, Alzheimer's dementia, Alzheimer disease, dementia of Alzheimer type, late-onset Alzheimer's]
  giveaways: [amyloid, donepezil]
  for:
    finding.episodic: Recent memory lost first
    finding.gradual: A smooth decline
    finding.function: Loss of function
    test.mri-head: Hippocampal atrophy

rivals:
  - title: Vascular dementia
    for: {finding.function: Dementia at 79}
    against: {finding.gradual: No steps, test.mri-head: No infarcts}
  - title: Dementia with Lewy bodies
    for: {finding.lost: Gets lost}
    against: {finding.no-hallucinations: No hallucinations, finding.stable: No fluctuation, exam.limb-neurology: No parkinsonism}
  - title: Depression
    for: {answer.living-situation: Widowed and alone}
    against: {finding.mood: Cheerful, exam.mental-state: Unconcerned by her errors}

management:
  actions:
    drug:
      label: Start a cholinesterase inhibitor
      weight: 3
      wordings: [donepezil, rivastigmine, galantamine, cholinesterase inhibitor, acetylcholinesterase inhibitor]
    explain:
      label: Share the diagnosis and support her daughter
      weight: 2
      wordings: [explain diagnosis, carer support, carer's assessment, Alzheimer's Society, Admiral nurse]
    driving:
      label: Address her driving
      weight: 3
      wordings: [DVLA, stop driving, driving assessment, fitness to drive]
    home:
      label: Assess safety and care at home
      weight: 2
      wordings: [occupational therapy, OT, social services, home safety, care package, needs assessment]
    plan:
      label: Plan ahead while she has capacity
      weight: 2
      wordings: [power of attorney, LPA, advance care planning, advance decision]
    stimulation:
      label: Offer cognitive stimulation
      weight: 1
      wordings: [cognitive stimulation, CST, reminiscence, memory group]
  harmful:
    sedate:
      label: Prescribing an antipsychotic or sedative
      penalty: 2
      why: She has no indication, and they cause strokes and falls.
      wordings: [haloperidol, risperidone, diazepam, zopiclone]
  modelPlan: Explain the diagnosis to them both, with a named contact and a carer's assessment. Start donepezil 5 mg after checking her pulse and ECG, with her daughter supervising. She must tell the DVLA, and stop driving until assessed. Occupational therapy for home safety. Discuss power of attorney now. Offer group cognitive stimulation, and review in three months.

hints:
  thinking:
    - needs: []
      leadsTo: finding.gradual
      text: With failing memory, begin with the time course. Days, steps and years each mean something different.
    - needs: [finding.gradual]
      leadsTo: finding.function
      text: Next decide whether it has crossed the line from a nuisance to a disability.
    - needs: [finding.function]
      leadsTo: finding.episodic
      text: To name the type, ask which ability went first.
  historyDone: New memories went first, then words and routes, smoothly and with nothing else added.
  examinationDone: She attends well but stores nothing, and cues do not help. Her movement and mood are normal.
  investigationsDone: Nothing reversible has turned up. Match the weakest score to the part that has shrunk most.

teaching: Alzheimer's disease begins with loss of recent memory and advances smoothly over years, while social manner is preserved. The informant's history is the main test. Exclude depression, medicines, thyroid disease and B12 deficiency. A cholinesterase inhibitor helps modestly, and attention to driving, safety, legal planning and the carer helps at least as much.

format: 1
id: winston-hargreaves
title: He keeps falling over
specialty: Care of the elderly
difficulty: 3
presentation: falls
hintPool: 5

patient: {name: Winston Hargreaves, age: 76, sex: male, manner: calm, speaker: {name: Ingrid Hargreaves, relation: wife}}
setting: Older people's day unit, 13:30
briefing: Referred after several falls. He arrives in a hospital wheelchair, greets you pleasantly and lets his wife explain.
vitals: {heartRate: 72, bloodPressure: 138/80, respiratoryRate: 14, oxygenSaturation: 97, temperature: 36.6}

topics:
  walking:
    name: How he walks
    examples: [How is his walking?, What is his walking like?, Does he shuffle?, Do his feet stick to the floor?, Describe how he walks]
  first-change:
    name: What changed first
    examples: [Which came first?, What came first?, What was the first thing you noticed?, Which symptom started first?]

symptoms:
  balance:
    answer: Yes, he's very unsteady, and his walking has become poor. | His balance is bad.
    onset: About fourteen months ago. The walking was the first thing to go, well before anything else. | Over a year. It was the first thing to go.
    onset-speed: Very gradually, with no sudden steps down. | Slowly and smoothly.
    trigger: Nothing happened to start it. | There was no illness or accident.
    character: His feet seem glued to the floor. He shuffles with them wide apart, yet in bed he can move his legs perfectly. | It's as if his feet were glued down.
    severity: He needs my arm or a frame now. | He can't go out alone.
    timing: It's the same all day, every day. | It doesn't vary.
    progression: It's steadily worse. | A little worse each month.
    aggravating: Starting off, and turning round. | Turning is worst.
    relieving: Only having something to hold. | A frame helps a little.
    treatments-tried: The GP tried him on Sinemet for three months, up to a good dose. It did nothing. | Sinemet, with no effect.
    previous-episodes: No, he was a great hill walker. | Never before this.
  incontinence:
    answer: He wets himself most days now. He gets no warning, and it doesn't seem to trouble him as it should. | He wets himself, and wears pads.
    onset: About four months. | Since the spring.
    timing: Once or twice a day. His bowels are fine. | Most days.
  urinary:
    answer: He has to go in a rush, and often wets himself. There's no pain. | He's urgent, and wets himself.
    onset: The rushing for eight months, the accidents for four. | Some months.
  urinary-frequency:
    answer: He goes often and in a rush, and often wets himself on the way. | Often and urgently, and he wets himself.
    onset: About eight months. | Since last winter.
  memory:
    answer: He's forgetful, but mainly he's so slow to think. Give him time or a clue and he gets there. | He's slow to think, more than forgetful.
    onset: Six months or so. | About half a year.
    progression: It's gradually worsening. | Slowly worse.
  concentration:
    answer: He's slow to think, and can't organise things. I do the bills now. | Very slow to think things through.
    onset: Six months. | About half a year.
  enjoyment:
    answer: He's lost his get-up-and-go. He'd sit all day, quite content. | He doesn't start anything.
    onset: About six months. | This year.

answers:
  complaint: He keeps falling over. I can't lift him any more, so we need to know why. | It's the falls. They're becoming frequent.
  tell-more: We've been told it's age, but his older brother still plays golf. I feel something's being missed. | He's declined a great deal, and nobody's explained it.
  ideas: Parkinson's was suggested, and then dementia. | We've been told Parkinson's or dementia.
  concerns: I'm afraid I shan't be able to keep him at home. | That he'll need a care home.
  expectations: I'd like to be sure there's nothing treatable. | A proper diagnosis.
  impact: We hardly go out, and his bed's downstairs. | Our world's become very small.
  injury: He's fallen six times this year, usually when turning. He's never hit his head or broken anything. | Six falls, with no real injury.
  tremor: He has no shake at all, and his hands are as nimble as ever. | No shake, and nimble hands.
  stiffness: His arms aren't stiff. | Not really stiff.
  movement: His arms are fine, and so are his legs until he stands on them. | It's only walking that's hard.
  weakness: His legs are strong when he's lying down. | No weakness.
  numbness: He has no numbness in his hands or feet. | None.
  saddle-numbness: He's not numb underneath. | No.
  back-pain: He has no back pain. | His back's fine.
  neck-stiffness: His neck doesn't trouble him. | No neck pain.
  headache: He's had no headaches. | No headaches at all.
  nausea-vomiting: He's not been sick. | No vomiting.
  vision: His sight's unchanged. | It's fine with glasses.
  dizziness: He isn't dizzy before he falls. | No dizziness.
  fainting: He's never blacked out. | He's always conscious.
  confusion: He isn't confused as such, and he doesn't vary from day to day. He knows us all. | Not muddled or drowsy.
  psychosis: He's never seen things that aren't there. | No hallucinations.
  speech: He says less, but the words are right. | His speech is clear.
  sleep: He sleeps peacefully, with no thrashing. | Very soundly.
  smell-taste: His sense of smell is good. | No change.
  mood: He says he isn't sad, and I believe him. | Not low.
  dysuria: It doesn't hurt him to go. | No stinging.
  urine-flow: His stream is good. | No straining.
  bowel-habit: His bowels are regular, and he has control of them. | No trouble there.
  exercise-tolerance: About twenty yards, with the frame. | Only across a room or two.
  medical-history: Only high blood pressure. He's never had meningitis or a bleed on the brain. | Just blood pressure.
  blood-pressure: It's well controlled, on one tablet. | Treated, and fine.
  heart-history: He's never had a stroke or heart trouble. | None.
  diabetes: He isn't diabetic. | No.
  surgery: He's had no operations. | None.
  previous-care: The GP tried Sinemet, which did nothing. He's never had a brain scan. | Only the GP, and a trial of Sinemet.
  medication: He takes ramipril, and nothing else now. | Only ramipril.
  medication-changes: He was weaned off Sinemet two months ago, as it hadn't helped. | The Sinemet was stopped.
  blood-thinners: He's on no blood thinners. | None.
  allergies: He has no allergies. | None.
  family-history: There's no dementia or Parkinson's in his family. | Nothing of the kind.
  smoking: He's never smoked. | No.
  alcohol: One bottle of stout on Sundays. He was never a drinker. | Very little.
  recreational-drugs: He's never taken drugs. | No.
  occupation: He's a retired railway signalling engineer. | He worked on the railways.
  living-situation: He lives with me. We've moved his bed downstairs. | The two of us.
  support: I help him wash and dress. We have no carers. | There's only me.
  driving: He stopped driving six months ago. | He no longer drives.
  diet: He eats well, meat and all. | A normal diet.
  exercise: He can't do any now. | None, these days.
  travel: We've not been away. | No travel.
  immunisation: He's had all his vaccinations. | Up to date.
  sexual-history: We've been married fifty years. | Only me.
  walking: He shuffles with his feet wide apart, as if they were glued to the floor. | His feet seem glued down, and he keeps them wide.
  first-change: His walking was the first thing to go, about fourteen months ago. | The walking, well before anything else.

findings:
  magnetic:
    label: Feet stick to the floor, on a wide base
    weight: 3
    topics: [balance.character, walking]
    tells: [glued]
    why: Legs that work in bed but not for walking show a frontal gait disorder.
    question: How is his walking?
    nudge: Ask her to describe exactly how he walks.
    direction: Each disorder of gait has its own look, and she has watched it for months.
  gait-first:
    label: Gait failed before anything else
    weight: 2
    topics: [balance.onset, first-change]
    tells: [first thing to go]
    why: In Alzheimer's disease walking is spared until late. Gait first also predicts a good response to surgery.
    question: When did the unsteadiness start?
    nudge: Ask when the walking trouble began.
    direction: The order in which things failed separates the causes.
  incontinence:
    label: Urinary urgency and incontinence
    weight: 3
    topics: [incontinence, urinary, urinary-frequency]
    tells: [wets himself]
    why: The fibres that inhibit the bladder run beside the ventricles, with those for the legs.
    question: Has he had any incontinence?
    nudge: Ask tactfully about his bladder.
    direction: Walking and the bladder share pathways, in the cord and in the brain.
  slowing:
    label: Mental slowing
    weight: 3
    topics: [memory, concentration]
    tells: [slow to think]
    why: Slowness with recall helped by cues is a subcortical pattern.
    question: How is his memory?
    nudge: Ask about his memory and thinking.
    direction: The kind of difficulty matters as much as its presence.
  no-tremor:
    label: No tremor, and hands unaffected
    weight: 1
    topics: [tremor]
    tells: [nimble]
    why: Parkinson's disease nearly always involves an arm.
    question: Does he have a tremor?
    nudge: Ask about shaking in his hands.
    direction: Whether the arms are involved separates the disorders of gait.
  levodopa:
    label: No response to levodopa
    weight: 2
    topics: [balance.treatments-tried, previous-care, medication-changes]
    tells: [Sinemet]
    why: Failure of an adequate trial argues strongly against Parkinson's disease.
    question: Has he tried any treatment for his walking?
    nudge: Ask what has been tried already.
    direction: Any treatment so far has been a test of a diagnosis.
  no-headache:
    label: No headache
    weight: 1
    topics: [headache]
    tells: [headaches]
    why: Headache would suggest raised pressure from a tumour or subdural collection.
    question: Has he had any headaches?
    nudge: Check for pain in his head.
    direction: It helps to judge whether something is expanding inside the skull.

examination:
  general: {finding: "Well nourished and placid, with normal facial expression and voice. Wearing a continence pad."}
  gait:
    finding: Broad-based, with turned-out feet that barely leave the floor. Hesitates on starting and takes eight steps to turn. Arm swing is preserved. Finger-nose and heel-shin accurate. Ten metres takes 28 seconds.
    required: The gait is the main sign, and timing it gives a baseline.
    nudge: Get him out of the wheelchair and time a short walk.
  limb-neurology:
    finding: No tremor, cogwheeling or slowness in the arms. Full power, and he can mime cycling when lying down. Knee jerks slightly brisk. Plantars downgoing. Sensation normal.
    required: Near-normal legs on the couch exclude cord disease and neuropathy.
    nudge: Compare what his legs can do on the couch with what they do on the floor.
  cognition:
    finding: Alert and oriented, but very slow. Names five words beginning with F in a minute. Recalls one of three items, and all three with cues. Naming intact.
    required: It shows a frontal, subcortical pattern.
    nudge: Test his fluency, and his recall with and without prompts.
  mental-state: {finding: Pleasant but apathetic. Not depressed. No hallucinations. Little concern about his difficulties.}

values: {csf-pressure: 15}

tests:
  ct-head:
    essential: It shows ventricles enlarged out of proportion to the sulci, and excludes a subdural collection.
    alternatives: [mri-head]
    nudge: Nobody has yet imaged his brain.
    report: All the ventricles are enlarged, with an Evans index of 0.38, while the sulci at the vertex are tight. No mass, obstruction or collection.
    picture: {hydrocephalus: true}
  b12-folate:
    essential: Deficiency is a treatable cause of unsteadiness with cognitive decline.
    nudge: Exclude the vitamin deficiency that affects both walking and thinking.
  cognitive-test:
    essential: It gives a baseline against which to judge treatment.
    nudge: Put a score on his thinking.
    report: MoCA 21 out of 30, losing points on executive tasks, attention and fluency.
  mri-head:
    reasonable: It shows the pattern best, and the burden of vascular disease.
    report: Enlarged ventricles with a narrow callosal angle, wide Sylvian fissures and crowded vertex sulci. The aqueduct is open. Hippocampi preserved.
    picture: {hydrocephalus: true}
  lumbar-puncture:
    reasonable: After imaging, a tap test helps to predict the response to a shunt.
    report: Clear fluid. Three hours after 40 mL is removed, he walks ten metres in 17 seconds instead of 28.
  dat-scan:
    inappropriate: He has no signs in the arms and did not respond to levodopa. Structural imaging comes first.
  eeg:
    inappropriate: He stays conscious when he falls and does not fluctuate.
reasonableTests: [bladder-scan, urine-culture, vitamin-d, syphilis-serology, mri-spine, psa, delirium-screen, phq-9, dexa]

diagnosis:
  title: Normal pressure hydrocephalus
  code: G91.2
  synonyms: [NPH, idiopathic normal pressure hydrocephalus, iNPH, communicating hydrocephalus, hydrocephalus, Hakim syndrome]
  giveaways: [shunt, ventriculomegaly]
  for:
    finding.magnetic: A magnetic gait
    finding.incontinence: Urinary incontinence
    finding.slowing: Mental slowing
    test.ct-head: Large ventricles with tight sulci

rivals:
  - title: Parkinson's disease
    for: {finding.magnetic: Shuffling and freezing}
    against: {finding.no-tremor: Arms spared, finding.levodopa: No response to levodopa}
  - title: Alzheimer's disease
    for: {finding.slowing: Cognitive decline}
    against: {finding.gait-first: Gait failed first, exam.cognition: Recall improves with cues}
  - title: Vascular dementia
    for: {answer.blood-pressure: Hypertension with a frontal gait}
    against: {answer.balance.onset-speed: A smooth decline, test.ct-head: No infarcts}

management:
  actions:
    shunt:
      label: Refer to neurosurgery to consider a shunt
      weight: 3
      wordings: [shunt, VP shunt, ventriculoperitoneal, neurosurgery, neurosurgeon, neurosurgical]
    tap:
      label: Arrange a tap test, with timed walks
      weight: 3
      wordings: [tap test, lumbar puncture, lumbar drain, CSF drainage, large-volume LP, infusion study]
    falls:
      label: Reduce his risk of falls
      weight: 2
      wordings: [physiotherapy, occupational therapy, falls assessment, walking aid, falls prevention]
    continence:
      label: Help with continence
      weight: 1
      wordings: [continence, timed toileting, bladder training, pads]
    carer:
      label: Support his wife
      weight: 1
      wordings: [carer's assessment, carer support, social services, care package]
  harmful:
    antimuscarinic:
      label: Giving oxybutynin
      penalty: 2
      why: It worsens cognition and falls.
      wordings: [oxybutynin, tolterodine, amitriptyline]
  modelPlan: Explain that this may be treatable. Arrange a tap test with timed walks before and after, and refer to neurosurgery to consider a ventriculoperitoneal shunt, discussing its risks. Physiotherapy and occupational therapy for falls. Continence service review with timed toileting. Offer his wife a carer's assessment.

hints:
  thinking:
    - {needs: [], leadsTo: finding.magnetic, text: "Repeated falls without blackouts usually mean a disorder of gait. Find out what kind."}
    - {needs: [finding.magnetic], leadsTo: finding.incontinence, text: "Legs that work lying down but cannot walk point to the frontal lobes. Ask about the other things that they control."}
    - {needs: [finding.incontinence], leadsTo: finding.slowing, text: "Walking and bladder have failed together. See whether there is a third change."}
    - {needs: [finding.slowing, finding.magnetic], leadsTo: test.ct-head, text: "Before accepting a degenerative label, look for a structural cause."}
  historyDone: Three things failed in order, his walking, his bladder and his speed of thought. Their pathways run side by side deep in the brain.
  examinationDone: He is affected only from the waist down, and only when upright. The fault is in the programme for walking.
  investigationsDone: In a shrunken brain the inner and outer spaces widen together. Check whether his have.

teaching: Gait disturbance, then urinary urgency and mental slowing, is the triad of normal pressure hydrocephalus. Unlike Parkinson's disease, the base is broad, the arms are spared and levodopa fails. Imaging shows ventricles too large for the sulci. Improvement after a tap test predicts benefit from a shunt, and gait responds best.

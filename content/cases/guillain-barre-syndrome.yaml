format: 1
id: nathan-eze
title: My legs feel weak
specialty: Neurology
difficulty: 3
presentation: weakness
hintPool: 5
patient: {name: Nathan Eze, age: 40, sex: male, manner: anxious}
setting: Acute medical unit, 18:20
briefing: Sent in by the out-of-hours GP. He was wheeled from the car park, and keeps flexing his hands as he talks.
vitals: {heartRate: 104, bloodPressure: 152/94, respiratoryRate: 20, oxygenSaturation: 97, temperature: 36.8}

topics:
  arms:
    name: Arms and hands
    examples: [Are your arms affected?, Any weakness in your arms or hands?, Is your grip weak?]

symptoms:
  weakness:
    answer: My legs are so weak. I'm a fit man, I don't understand it. | There's no strength in my legs.
    onset: Four days ago. I was playing football the week before! | This is day four.
    onset-speed: Not all at once. It's come on over days. | Over several days.
    trigger: I wasn't doing anything. I just started tripping on the stairs. | No injury, nothing.
    site: Both legs, exactly the same. And today both hands. | Both legs equally, and now both hands.
    radiation: It's climbing. Feet first, then thighs, and now my hands. | It's been climbing upwards.
    character: Rubbery and floppy, like they're not connected. | Like jelly.
    severity: I can't get out of a chair, or walk without someone holding me. | I can't walk alone now.
    timing: It's constant. No better in the morning. | All the time.
    progression: It's climbing, every day. Feet, then thighs, and today I couldn't turn a key. Where does it stop? | Worse daily, and climbing.
    aggravating: Nothing. It gets worse whatever I do. | Nothing in particular.
    relieving: Nothing. I've rested for two days and it's no help. | Rest does nothing.
    exertional: It's the same whether I've rested or not. | Effort makes no difference.
    treatments-tried: Magnesium tablets and hot baths. Useless. | Only magnesium.
    previous-episodes: Never. Nothing like it. | Not once.
  numbness:
    answer: My toes and fingertips are tingling. That came first. | Tingling in my toes and fingers.
    onset: Five days ago, a day before the weakness. | Five days.
    site: Toes, soles and fingertips. Nothing on my body. | Just hands and feet.
  back-pain:
    answer: There's a deep ache in my lower back and thighs, worse at night. | A deep ache in my back and thighs.
    onset: About four days. | Since this started.
    severity: Five out of ten. | About five.
    radiation: Into the backs of both thighs. It doesn't shoot. | Both thighs.
  muscle-aches:
    answer: My thighs have a deep ache, as if I'd run a marathon. | A deep ache in the thighs.
    onset: Four days. | A few days.
  breathlessness:
    answer: Since this afternoon I can't get a full breath. I run out of air halfway through a sentence. Is that just nerves? | I can't take a full breath.
    onset: Just this afternoon. | A few hours.
    positional: It's worse lying flat. | Worse when I lie down.
    progression: A bit worse than at lunchtime. | Slowly worse.
  orthopnoea:
    answer: I can't get a full breath lying flat. I asked them to sit me up. | Lying down, I can't get a full breath.
    onset: Today. | This afternoon.
  balance:
    answer: I'm all over the place. My knees buckle. | Very unsteady.
    onset: Three days. | A few days.
  movement:
    answer: I can move my legs on the bed, but they won't hold me up. | They won't take my weight.
    onset: Since this morning. | Today.
  palpitations:
    answer: My heart keeps racing, even lying here. | It speeds up for no reason.
    onset: Since yesterday. | A day or so.
  sleep:
    answer: I've barely slept, with the aching and the worry. | Hardly at all.
    onset: Three nights. | A few nights.
  dizziness:
    answer: I go a bit light-headed when they sit me up. Nothing spins. | Slightly faint on sitting up.
    onset: Only today. | Since this morning.
answers:
  complaint: My legs have gone weak. Something's seriously wrong, isn't it? | I'm losing the strength in my legs.
  tell-more: I thought I'd overdone it, but this isn't that. I'm really scared. | I've never felt anything like it.
  ideas: I looked it up. Is it motor neurone disease? | A slipped disc, or something much worse.
  concerns: That I'll be paralysed. I've got two little girls. | Ending up in a wheelchair.
  expectations: A scan, anything. Just find out quickly. | Please stop it getting worse.
  impact: My wife had to lift me off the toilet. | I can't do anything for myself.
  recent-illness: I had food poisoning about three weeks ago, five days of bad diarrhoea. But I got over that. | Food poisoning, three weeks back.
  diarrhoea: Not now. I had food poisoning three weeks ago, and it cleared. | Only with the food poisoning, weeks ago.
  recent-food: Nothing odd this week, and nothing home-canned. I got food poisoning from some chicken three weeks ago. | Only that food poisoning, from chicken.
  bowel-habit: My bowels are normal now, and I have full control. | Normal, with full control.
  urinary: I'm weeing normally, with full control. | No trouble. Full control.
  incontinence: No accidents. I have full control of both. | Full control.
  urine-flow: I can wee normally and empty properly, with full control. | It flows fine, with full control.
  saddle-numbness: No, it feels normal down there when I wipe. | Feeling's normal when I wipe.
  swallowing: I can swallow all right, so far. | No choking.
  speech: My speech isn't slurred. | It's normal.
  vision: My eyesight's fine. | No blurring.
  double-vision: No double vision, and my eyelids don't droop. | No double vision.
  fever: No fever now. | No temperature.
  cough: I've no cough. | No.
  headache: No headache. | None.
  neck-stiffness: My neck's fine. | No neck pain.
  injury: I've not injured my back. I've stumbled, but not hurt myself. | No injury.
  rash: No rash. | None.
  bites: No tick bites that I know of. | No bites.
  exercise-tolerance: A few steps, held up. Last week I could run five miles. | Only a few steps.
  anxiety: I'm terrified now, but I'm not normally anxious. | Only since this.
  immobility: I've been on the sofa for two days. | Two days lying down.
  medical-history: I've no medical problems. | I'm never ill.
  diabetes: I'm not diabetic. | No.
  surgery: I've had no operations. | None.
  medication: I take no medicines. | Nothing.
  supplements: Just magnesium and paracetamol this week. | Only those from the chemist.
  allergies: No allergies. | None.
  family-history: No nerve or muscle problems in the family. | Only Dad's blood pressure.
  blood-pressure: My blood pressure's always been normal. | Never high before.
  smoking: I don't smoke. | Never.
  alcohol: Two or three beers a week. | Not much.
  recreational-drugs: No drugs. No laughing gas, nothing. | Never.
  diet: I eat everything, meat included. | A normal diet.
  exercise: I play five-a-side and run. | Football and running.
  occupation: I'm a software tester. | I work in IT.
  living-situation: I live with my wife and two daughters. | With my family.
  support: My wife's on her way back. | My wife.
  sexual-history: Only my wife. | Just her.
  travel: I've not been abroad this year. | No travel.
  immunisation: I had all the childhood jabs, and none lately. | Nothing recent.
  driving: I drive, but I couldn't work the pedals now. | Normally, yes.
  arms: Since today both hands are weak, the same as both legs. | Both hands now, as well as both legs.
  joint-mechanics: My knees buckle, but only because there's no strength. Nothing locks or clicks. | They just give way under me.
findings:
  ascending:
    label: Weakness is ascending day by day
    weight: 3
    topics: [weakness.progression, weakness.radiation]
    tells: [climbing]
    why: Ascent over days is the signature, and its speed predicts the need for ventilation.
    question: Has the weakness been getting worse?
    nudge: Chart how it has changed since the first day.
    direction: The direction of travel tells you what is threatened next.
  symmetrical:
    label: Symmetrical, in legs and hands
    weight: 2
    topics: [weakness.site, arms]
    tells: [both hands]
    why: Involvement of the hands rules out the cauda equina.
    question: Where exactly is the weakness?
    nudge: Map which limbs are affected.
    direction: The pattern localises the lesion.
  infection:
    label: Gastroenteritis three weeks ago
    weight: 3
    topics: [recent-illness, diarrhoea, recent-food]
    tells: [food poisoning]
    why: Antibodies to Campylobacter cross-react with peripheral nerve.
    question: Have you had any illness in the past few weeks?
    nudge: Go back over his health in the past month.
    direction: Something that he has recovered from may still matter.
  breathing:
    label: Cannot take a deep breath
    weight: 3
    topics: [breathlessness, orthopnoea]
    tells: [full breath]
    why: The diaphragm is weakening. Saturation stays normal until very late.
    question: Have you had any trouble breathing?
    nudge: Ask about his breathing, whatever the oximeter says.
    direction: Not all muscles are in the limbs.
  tingling:
    label: Tingling fingers and toes
    weight: 2
    topics: [numbness]
    tells: [tingling]
    why: Sensory symptoms place this in nerve, not muscle or the neuromuscular junction.
    question: Have you had any numbness or pins and needles?
    nudge: Ask about sensation.
    direction: It separates nerve from muscle.
  sphincters:
    label: Bladder and bowel are spared
    weight: 2
    topics: [incontinence, urinary, urine-flow, bowel-habit]
    tells: [full control]
    why: Early sphincter trouble would point to the cord or cauda equina.
    question: Have you lost control of your bladder or bowels?
    nudge: With weak legs, always ask about the sphincters.
    direction: A surgical emergency must be considered.
  pain:
    label: Aching back and thighs
    weight: 1
    topics: [back-pain, muscle-aches]
    tells: [deep ache]
    why: Inflamed roots hurt, which often misleads doctors towards a disc.
    question: Have you had any back pain?
    nudge: Ask whether anything hurts.
    direction: Pain can come from nerve roots as well as bones.
  autonomic:
    label: Racing heart at rest
    weight: 1
    topics: [palpitations]
    tells: [racing]
    why: Autonomic involvement can cause dangerous arrhythmias.
    question: Have you had any palpitations?
    nudge: His pulse is fast. Ask whether he has noticed.
    direction: Nerves also run to the internal organs.
examination:
  limb-neurology:
    finding: Flaccid, symmetrical weakness, 3/5 in the legs and 4/5 in the hands. All tendon reflexes are absent. Plantars downgoing. Vibration sense is slightly reduced at the toes. No sensory level, wasting or fatigability.
    required: Areflexia with no sensory level places the lesion in the peripheral nerves.
    nudge: Examine all four limbs, and take trouble over the reflexes.
  respiratory:
    finding: Shallow breaths and a weak cough. He counts only to 14 on one breath. The lungs are clear.
    required: Respiratory failure is the main danger.
    nudge: Assess the strength of his breathing as well as its sound.
  cranial-nerves:
    finding: Mild weakness of eye closure on both sides, and of neck flexion. Pupils and eye movements normal. No ptosis. Palate and swallow intact.
    required: Facial and bulbar weakness warn of aspiration and ventilation.
    nudge: Test his face, palate and neck.
  gait: {finding: He needs two people to stand and has bilateral foot drop. No nystagmus.}
  cardiovascular: {finding: The pulse is regular but varies between 85 and 115 at rest. Heart sounds normal.}
  spine: {finding: No deformity or bony tenderness. Straight leg raising causes aching in both thighs.}
values: {fvc: 48, fev1: 50, csf-protein: 0.92, csf-white-cells: 2, sodium: 134, peak-flow: 58}
tests:
  spirometry:
    essential: Vital capacity is the measure that decides on intensive care, and must be repeated.
    nudge: Measure how much air he can move. Peak flow and oximetry will not do.
  lumbar-puncture:
    essential: High protein without cells supports the diagnosis and excludes infection.
    alternatives: [nerve-conduction]
    nudge: The fluid that bathes the nerve roots can be sampled.
  urea-electrolytes:
    essential: Low or high potassium causes a similar flaccid weakness.
    nudge: Exclude a disturbance of salts.
  ecg:
    essential: Autonomic involvement causes arrhythmias.
    nudge: Record his heart rhythm.
  nerve-conduction: {reasonable: It confirms and classifies the neuropathy., report: Absent F waves and prolonged distal latencies with patchy conduction block. The sural response is spared.}
  mri-spine: {reasonable: It excludes a cord lesion., report: No compression or cord lesion. The lumbar roots enhance with contrast.}
  neuronal-antibodies: {reasonable: They support the diagnosis but must not delay treatment., report: Anti-GM1 antibodies weakly positive.}
  lying-standing-bp: {reasonable: It looks for autonomic failure., report: He cannot stand. Lying 152/94 and sitting 124/80.}
  ct-head: {inappropriate: Symmetrical weakness with absent reflexes does not come from the brain.}
  spine-xray: {inappropriate: It cannot show cord or nerves.}
reasonableTests: [abg, creatine-kinase, b12-folate, stool-culture, chest-xray, immunoglobulins, lyme-serology, cmv-serology, ebv-test, bladder-scan, syphilis-serology, hepatitis-serology, achr-antibodies, mri-head, peak-flow, ana, protein-electrophoresis, urine-culture]
diagnosis:
  title: Guillain-Barré syndrome
  code: G61.0
  synonyms: [GBS, Guillain-Barre, Guillain Barre syndrome, AIDP, acute inflammatory demyelinating polyneuropathy, acute inflammatory demyelinating polyradiculoneuropathy]
  giveaways: [Guillain, IVIG]
  for:
    finding.ascending: Ascending weakness
    finding.infection: Preceding gastroenteritis
    exam.limb-neurology: Areflexia
    test.lumbar-puncture: High protein without cells
rivals:
  - title: Cauda equina syndrome
    for: {finding.pain: Back pain with weak legs}
    against: {finding.sphincters: Sphincters spared, finding.symmetrical: Hands affected}
  - title: Transverse myelitis
    for: {finding.infection: Weak legs after an infection}
    against: {exam.limb-neurology: No sensory level and downgoing plantars, finding.sphincters: Normal bladder}
  - title: Myasthenia gravis
    for: {finding.breathing: Respiratory weakness}
    against: {finding.tingling: Sensory symptoms, exam.limb-neurology: Absent reflexes}
management:
  actions:
    immune: {label: Give immunoglobulin or plasma exchange, weight: 3, wordings: [IVIG, immunoglobulin, plasma exchange, plasmapheresis, IV Ig]}
    capacity: {label: Measure vital capacity every few hours, weight: 3, wordings: [FVC, vital capacity, serial spirometry, monitor respiratory function]}
    icu: {label: Involve intensive care before he needs ventilation, weight: 3, wordings: [ICU, ITU, intensive care, critical care, intubation, HDU]}
    cardiac: {label: Monitor rhythm and blood pressure, weight: 1, wordings: [cardiac monitoring, telemetry, ECG monitoring, autonomic monitoring]}
    clots: {label: Prevent venous thrombosis, weight: 2, wordings: [LMWH, VTE prophylaxis, enoxaparin, thromboprophylaxis]}
    neurology: {label: Call neurology, weight: 1, wordings: [neurology, neurologist, neuro review, neuro referral]}
    supportive: {label: "Look after swallowing, pain and mobility", weight: 1, wordings: [swallow assessment, gabapentin, physiotherapy, neuropathic pain, rehabilitation]}
  harmful:
    steroids: {label: Treating with corticosteroids, penalty: 1, why: They do not help and may slow recovery., wordings: [prednisolone, methylprednisolone, steroids]}
    sedation: {label: Sedating him for anxiety, penalty: 3, why: His breathlessness is muscle weakness and sedation may stop his breathing., wordings: [diazepam, lorazepam, benzodiazepine]}
  modelPlan: Ask intensive care to see him now, as he may need intubation. Measure FVC every two to four hours, with cardiac monitoring. Discuss with neurology and start IVIG 0.4 g/kg daily for five days. LMWH and stockings. Swallow assessment and physiotherapy. Treat his pain, with care over any drug that could depress breathing. Explain that most people recover well.
hints:
  thinking:
    - {needs: [], leadsTo: finding.symmetrical, text: "Weakness comes from brain, cord, nerve, junction or muscle. Start with its distribution."}
    - {needs: [finding.symmetrical], leadsTo: finding.tingling, text: All four limbs are involved. Any change in feeling would rule out muscle and junction.}
    - {needs: [finding.ascending], leadsTo: finding.breathing, text: It is moving upwards. Think which muscle lies next in its path.}
    - {needs: [finding.tingling, finding.ascending], leadsTo: finding.infection, text: Nerves that fail over days are often under immune attack. Ask what may have provoked it.}
  historyDone: An infection, a gap, then symmetrical failure from the feet upwards with the sphincters spared. It has reached his chest.
  examinationDone: Floppy limbs with no reflexes and no level put this outside the cord. The count on one breath tells you how urgent it is.
  investigationsDone: Protein without cells means inflamed roots without infection. The vital capacity decides where he sleeps tonight.
teaching: Progressive symmetrical weakness with absent reflexes, a few weeks after an infection, is Guillain-Barré syndrome. Measure vital capacity regularly, because saturation and blood gases stay normal until arrest is near. Spinal fluid and nerve conduction can be normal in the first week. Immunoglobulin and plasma exchange work equally well, and steroids do not work.

format: 1
id: yasmin-calloway
title: Losing my strength
specialty: Neurology
difficulty: 3
presentation: weakness
hintPool: 5
patient: {name: Yasmin Calloway, age: 31, sex: female, manner: calm}
setting: Outpatient clinic, 15:50
briefing: Referred to the neurology clinic. The letter says that her GP found nothing on examination and wonders about stress.
vitals: {heartRate: 74, bloodPressure: 118/72, respiratoryRate: 14, oxygenSaturation: 99, temperature: 36.7}

topics:
  lids:
    name: Drooping eyelids
    examples: [Do your eyelids droop?, Any drooping of the eyelids?, Do you struggle to keep your eyes open?, Any ptosis?]
  chewing:
    name: Chewing
    examples: [Any trouble chewing?, Does your jaw get tired when you chew?, Is it hard to chew your food?]

symptoms:
  weakness:
    answer: Yes, my muscles just don't have the strength they did. | I've become weak.
    onset: About four months ago. | Four months or so.
    onset-speed: Gradually. At first I thought I was imagining it. | It crept in.
    trigger: I can't link it to anything. | Nothing happened beforehand.
    site: My shoulders and upper arms mostly, both sides. My thighs a bit, and my eyelids droop. | Upper arms, thighs and eyelids.
    radiation: It began round my eyes, and then involved my arms. | From the face downwards.
    character: Things start normally and then fade, like a battery. There's no pain. | The strength fades as I go.
    severity: I can't finish a blow-dry without putting my arms down. | It's stopping me working.
    timing: I'm almost normal when I wake, and at my worst by evening. | Good mornings, and worst by evening.
    progression: It's slowly getting worse, with good and bad weeks. | Worse overall.
    aggravating: Using the muscle. The longer I go on, the more it fades. | It fades with repeated use.
    exertional: It fades the more I do, and comes back when I stop. | Effort makes it fade.
    relieving: Ten minutes' rest and the strength comes back, until it fades again. | Rest restores it, then it fades again.
    treatments-tried: Iron and early nights. No real change. | Only iron tablets.
    previous-episodes: No, never before this year. | It's the first time.
  double-vision:
    answer: Yes, I see double when I've been reading or watching television. It goes if I cover one eye. | I see double when my eyes are tired.
    onset: Four months. It was the first thing. | About four months.
    timing: Mostly late in the day. | Evenings.
    character: Sometimes side by side, sometimes at a slant. | It varies.
  vision:
    answer: Each eye is sharp, but I see double at times, and my eyelids droop. | I see double, and my eyelids droop.
    onset: Four months. | About four months.
  swallowing:
    answer: Chewing gets hard halfway through a meal. Twice a drink has come down my nose. I haven't choked. | I tire halfway through a meal.
    onset: The past month. | About a month.
    progression: It's a little more frequent. | Slightly worse.
  jaw-scalp:
    answer: My jaw doesn't hurt. It just gives up halfway through a meal. | It tires halfway through a meal.
    onset: About a month. | Four or five weeks.
  speech:
    answer: After a long chat I sound nasal and a bit slurred. | I go nasal if I talk for long.
    onset: Six weeks. | A month or two.
  voice-change:
    answer: My voice goes quiet and nasal when I've talked a lot. | It turns nasal.
    onset: About six weeks. | A month or two.
  fatigue:
    answer: I'm not sleepy or drained. It's the muscles that tire. | It's muscle tiredness, not general.
    onset: Four months. | Since this began.
answers:
  complaint: I seem to be losing my strength, and nobody can find why. | I've been getting weak.
  tell-more: It's hard to demonstrate. When I saw the GP, I was fine. | It sounds odd when I describe it.
  ideas: I'm fairly sure it isn't stress. Something in the nerves, perhaps. | I think it's physical.
  concerns: MS has crossed my mind. And not being believed. | That it's progressive.
  expectations: I'd like a name for it. | A diagnosis.
  impact: I've had to halve my client list. | I can't do a full day's work.
  numbness: No, my feeling is completely normal. No tingling. | Feeling is completely normal.
  breathlessness: My breathing's been comfortable, even lying flat. | Breathing's been comfortable.
  orthopnoea: My breathing's been comfortable lying flat. | I lie flat, and my breathing's been comfortable.
  muscle-aches: My muscles don't hurt. | No aching.
  eye-pain: My eyes don't hurt, and I've never lost sight in one. | No eye pain.
  balance: My balance is fine. | I'm not clumsy.
  urinary: My bladder's normal. | No problems.
  headache: No headaches. | None.
  neck-stiffness: My neck isn't sore, though my head feels heavy at times. | No neck pain.
  weight-change: My weight's steady. | No change.
  temperature-intolerance: I don't feel especially hot or cold. | Neither bothers me much.
  thirst: My mouth isn't dry. | No dryness.
  rash: I've no rash. | None.
  chest-pain: No chest pain. | None.
  mood: My mood's fine, considering. | I'm not low.
  stress: I'm not stressed, apart from this. | Life's good otherwise.
  sleep: I sleep well. | No trouble.
  exercise-tolerance: I can walk a mile on the flat. A second flight of stairs defeats me. | A mile, or one flight.
  recent-illness: I've had no infections lately. | Nothing recent.
  medical-history: I had an overactive thyroid, Graves', at twenty-four. It settled with tablets. | Only Graves', years ago.
  surgery: I've had no operations. | None.
  previous-care: The GP examined me at nine in the morning and found nothing. | Just the GP.
  medication: I take no prescribed medicines now. | Nothing regular.
  supplements: I tried iron for a month. | Only iron.
  antibiotics: No recent antibiotics. | None.
  allergies: I have no allergies. | None.
  family-history: My mother has rheumatoid arthritis. No muscle diseases. | Just Mum's arthritis.
  last-period: My last period was a week ago. | Last week.
  periods: My periods are regular. | Normal.
  pregnancy: I'm not pregnant. We'd like to try in a year or two. | Not now.
  contraception: I have a hormonal coil. | A coil.
  obstetric-history: I've never been pregnant. | No pregnancies.
  smoking: I've never smoked. | Never.
  alcohol: A glass of wine a week. | Very little.
  recreational-drugs: No drugs, and no Botox either. | None.
  diet: A normal diet, with softer things lately. | I eat most things.
  occupation: I'm a hairdresser. | I work in a salon.
  living-situation: I live with my partner. | With my fiancé.
  support: My partner's very good. | I'm well supported.
  sexual-history: Just my partner. | One partner.
  travel: I've not been abroad this year. | No travel.
  immunisation: I'm up to date. | All my jabs.
  driving: I drive, but only in the mornings now. | Mornings only.
  lids: My eyelids do droop, the left more than the right. | Yes, both eyelids, and the left is worse.
  chewing: Chewing gets hard halfway through a meal, and so does swallowing. | I tire halfway through a meal.
findings:
  fatigable:
    label: Weakness grows with use and recovers with rest
    weight: 3
    topics: [weakness.character, weakness.aggravating, weakness.exertional, weakness.relieving]
    tells: [fade]
    why: Fatigability is the mark of failing neuromuscular transmission.
    question: Does anything make the weakness worse?
    nudge: Ask what effort and rest do to it.
    direction: How weakness behaves can matter more than where it is.
  diurnal:
    label: Worst at the end of the day
    weight: 2
    topics: [weakness.timing]
    tells: [worst by evening]
    why: It explains why a morning examination was normal.
    question: Does the weakness vary through the day?
    nudge: Ask about its daily pattern.
    direction: The hour of an examination may change what it finds.
  diplopia:
    label: Variable double vision
    weight: 3
    topics: [double-vision, vision]
    tells: [see double]
    why: The eye muscles are affected first in most patients.
    question: Have you had any double vision?
    nudge: Ask about her eyes.
    direction: Small, busy muscles show some disorders first.
  ptosis:
    label: Drooping eyelids
    weight: 2
    topics: [weakness.site, vision, lids]
    tells: [eyelids]
    why: Ptosis with normal pupils and proximal weakness is a characteristic pattern.
    question: Do your eyelids droop?
    nudge: Ask about the small muscles around her eyes as well as her limbs.
    direction: She may think only of her limbs.
  bulbar:
    label: Tires partway through a meal
    weight: 3
    topics: [swallowing, jaw-scalp, chewing]
    tells: [halfway through]
    why: Bulbar weakness risks aspiration and can precede a crisis.
    question: Have you had any trouble swallowing?
    nudge: Ask how she manages at meals.
    direction: Some muscles matter more for safety than others.
  voice:
    label: Speech becomes nasal with use
    weight: 1
    topics: [speech, voice-change]
    tells: [nasal]
    why: The palate fatigues.
    question: Has your voice changed?
    nudge: Ask about her voice.
    direction: Talking is exercise too.
  sensation:
    label: No sensory symptoms
    weight: 2
    topics: [numbness]
    tells: [completely normal]
    why: A purely motor problem argues against neuropathy and multiple sclerosis.
    question: Have you had any numbness or tingling?
    nudge: Ask about sensation.
    direction: It narrows down the level of the lesion.
  breathing:
    label: No breathlessness
    weight: 1
    topics: [breathlessness, orthopnoea]
    tells: [been comfortable]
    why: Breathlessness would mean admission today.
    question: Have you been short of breath?
    nudge: Check on her breathing.
    direction: It decides whether she can go home.
  autoimmune:
    label: Past Graves' disease
    weight: 1
    topics: [medical-history]
    tells: [thyroid]
    why: Autoimmune thyroid disease is a common companion.
    question: Have you had any medical problems in the past?
    nudge: Take her past history.
    direction: An earlier illness may share a mechanism with this one.
examination:
  cranial-nerves:
    finding: Asymmetrical ptosis, worse on the left, which deepens after 30 seconds of upgaze. Diplopia that fits no single nerve. Pupils normal. Weak eye closure and a flattened smile. Her voice turns nasal as she counts to 50. Cough strong.
    required: Fatigable ptosis with normal pupils is the key sign.
    nudge: Examine the cranial nerves, and have her hold a gaze for a while.
  limb-neurology:
    finding: Shoulder abduction is 5/5 at first and 4/5 after twenty repetitions, recovering with rest. Hip flexion tires likewise. Tone, reflexes, plantars and sensation normal. No wasting or fasciculation.
    required: Power must be tested before and after exercise.
    nudge: Test her power, exercise the muscle, and test it again.
  respiratory:
    finding: Good expansion and a strong cough. She counts to 35 on one breath. Lungs clear.
    required: Respiratory reserve decides whether she is safe at home.
    nudge: Judge the strength of her breathing.
  general: {finding: Well. Both eyelids droop and she tilts her head back to look at you.}
  eyes: {finding: "Bilateral ptosis, with no proptosis or redness. Acuity, pupils and discs normal."}
values: {fvc: 88, fev1: 90}
tests:
  achr-antibodies:
    essential: They are highly specific, and present in most generalised disease.
    nudge: A blood test looks for an immune attack where nerve meets muscle.
    report: Acetylcholine receptor antibodies strongly positive. MuSK antibodies negative.
  ct-chest:
    essential: Everyone with this diagnosis needs the thymus imaged.
    alternatives: [ct-staging]
    nudge: A gland behind the sternum needs imaging in this sort of weakness.
    report: A lobulated soft-tissue mass, 9 cm across, in the anterior mediastinum, with no invasion. Lungs clear.
    picture: {mediastinalMass: true}
  tft:
    essential: Thyroid disease coexists, and can both mimic and worsen it.
    nudge: Check the hormone that can affect both eyes and proximal muscles.
  nerve-conduction: {reasonable: It confirms a disorder of transmission., report: Normal conduction. Repetitive stimulation at 3 Hz gives an 18% decrement. Jitter is increased.}
  ice-pack-test: {reasonable: It is a quick bedside check., report: The left lid rises by 3 mm after two minutes of cooling.}
  chest-xray: {reasonable: It may show a mass but cannot exclude one., report: A lobulated mass widens the upper mediastinum. Lungs clear., picture: {mediastinalMass: true}}
  thyroid-antibodies: {reasonable: She has had Graves' disease., report: Peroxidase antibodies weakly positive. TSH receptor antibodies negative.}
  lumbar-puncture: {inappropriate: Nothing suggests disease of the roots or central nervous system.}
  mri-spine: {inappropriate: A cord lesion cannot cause ptosis.}
  ct-staging: {reasonable: It shows the thymus though the chest alone would do., report: A lobulated 9 cm anterior mediastinal mass. Nothing elsewhere.}
  ctpa: {inappropriate: Nothing suggests an embolus., report: No embolus. A 9 cm anterior mediastinal mass., picture: {mediastinalMass: true}}
reasonableTests: [spirometry, creatine-kinase, mri-head, b12-folate, ana, neuronal-antibodies, vitamin-d, ferritin, ct-head, abg, peak-flow, immunoglobulins, hepatitis-serology, igra]
diagnosis:
  title: Myasthenia gravis
  code: G70.0
  synonyms: [myasthenia, MG, generalised myasthenia gravis, autoimmune myasthenia]
  giveaways: [myasthenic, pyridostigmine]
  for:
    finding.fatigable: Fatigable weakness
    finding.diplopia: Variable diplopia
    exam.cranial-nerves: Fatigable ptosis
    test.achr-antibodies: Receptor antibodies
rivals:
  - title: Multiple sclerosis
    for: {finding.diplopia: Diplopia and weakness at 31}
    against: {finding.sensation: No sensory symptoms, exam.limb-neurology: No upper motor neurone signs}
  - title: Lambert-Eaton syndrome
    for: {exam.limb-neurology: Proximal weakness}
    against: {finding.fatigable: Worse rather than better with use, answer.thirst: No dry mouth}
  - title: Graves' disease
    for: {finding.autoimmune: Past thyrotoxicosis}
    against: {finding.ptosis: Lids droop rather than retract, test.tft: Normal thyroid function}
management:
  actions:
    pyridostigmine: {label: Start pyridostigmine, weight: 3, wordings: [pyridostigmine, Mestinon, acetylcholinesterase inhibitor, anticholinesterase, cholinesterase inhibitor]}
    immune: {label: Introduce immunosuppression gradually under specialist care, weight: 2, wordings: [prednisolone, steroids, azathioprine, immunosuppression, corticosteroids]}
    thymus: {label: Refer for removal of the thymic mass, weight: 3, wordings: [thymectomy, thoracic surgery, thoracic surgeon, resect thymoma, cardiothoracic]}
    crisis: {label: Warn that trouble breathing or swallowing is an emergency, weight: 2, wordings: [myasthenic crisis, safety net, call 999, alert card, red flags]}
    drugs: {label: Avoid drugs that worsen transmission, weight: 2, wordings: [avoid aminoglycosides, avoid beta blockers, drugs to avoid, avoid gentamicin, avoid exacerbating drugs, avoid macrolides]}
    swallow: {label: Assess swallowing and vital capacity, weight: 1, wordings: [swallow assessment, SALT, FVC, speech and language]}
    driving: {label: Advise on driving with diplopia, weight: 1, wordings: [DVLA, stop driving, driving advice, avoid driving]}
  harmful:
    blockers: {label: Giving a drug that impairs transmission, penalty: 2, why: It can provoke a crisis., wordings: [propranolol, gentamicin, magnesium sulfate, ciprofloxacin, diazepam]}
  modelPlan: Start pyridostigmine 30 mg four times a day and titrate. Discuss with the consultant today, as bulbar symptoms may warrant admission. Start low-dose prednisolone and increase it slowly. Swallow assessment and baseline FVC. Refer for thymectomy once stable. Give an alert card and a list of drugs to avoid, and tell her to call 999 for breathlessness or choking. Stop driving and tell the DVLA.
hints:
  thinking:
    - {needs: [], leadsTo: finding.fatigable, text: A normal examination may only mean that the weakness was not there at the time. Ask what brings it out.}
    - {needs: [finding.fatigable], leadsTo: finding.diplopia, text: "If use wears a muscle out, ask about the ones that never rest while she is awake."}
    - {needs: [finding.fatigable], leadsTo: finding.bulbar, text: The same thing in the throat would be dangerous. Ask about eating.}
    - {needs: [finding.fatigable, finding.sensation], leadsTo: test.achr-antibodies, text: "Purely motor, painless and restored by rest. Think of the gap between nerve and muscle."}
  historyDone: Eyes, throat and shoulders all run down with use and recharge with rest, and feeling is untouched.
  examinationDone: Reflexes, bulk and sensation are normal, so nerve and muscle are sound. That leaves what joins them.
  investigationsDone: The antibody names the target, and the scan shows where the immune system may have learned it.
teaching: Myasthenia gravis causes painless weakness that worsens with use, usually starting in the eyes. Examination is normal unless you fatigue the muscle. Test for receptor antibodies and image the thymus, since about one in ten has a thymoma. Bulbar or respiratory symptoms are warnings of crisis, which infection, many drugs and a high starting dose of steroid can all provoke.

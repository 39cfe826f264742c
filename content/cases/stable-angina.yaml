format: 1
id: yvonne-castellano
title: Chest discomfort on and off
specialty: Cardiology
difficulty: 1
presentation: chest-pain
hintPool: 3

patient: {name: Yvonne Castellano, age: 62, sex: female, manner: stoical}
setting: Outpatient clinic, 09:30
briefing: Referred by the practice nurse, to whom she mentioned it in passing. She is comfortable and has kept her coat on.
vitals: {heartRate: 78, bloodPressure: 148/86, respiratoryRate: 14, oxygenSaturation: 98, temperature: 36.5}

symptoms:
  chest-pain:
    answer: I'd not call it pain. I get a discomfort in my chest now and then. | It's more of a discomfort.
    onset: About four months ago. | Four months, near enough.
    onset-speed: It crept in. Each bout builds over a minute or so. | Gradually.
    trigger: I first had it going uphill to the bus stop. | Going uphill, for the bus.
    site: Across the middle, behind the breastbone. | In the centre.
    radiation: It rises into my throat and lower jaw at times. | Up to the jaw.
    character: Like a tight band being pulled round me. | A tight band.
    severity: Four out of ten. I've had worse. | A four, no more.
    timing: Two or three times a week, for a few minutes each. | A few short bouts a week.
    progression: It's stayed exactly the same. No more often, and never in bed or sitting down. | Exactly the same as when it began.
    aggravating: Walking uphill, especially into a cold wind or with shopping. | Going uphill, mostly.
    exertional: It comes when I walk uphill or hurry, and it goes within five minutes when I stop. | Uphill brings it on, and it's gone within five minutes of stopping.
    relieving: I stand and look in a shop window, and it's gone within five minutes. | Stopping. It goes within five minutes.
    pleuritic: Breathing and coughing don't touch it. | A deep breath makes no odds.
    positional: Bending or lying doesn't bring it on. | Posture's nothing to do with it.
    meal-related: Food by itself never sets it off. | Eating doesn't do it.
    treatments-tried: I tried peppermints. I can't say they did anything. | Only peppermints.
    previous-episodes: Nothing of the sort before these four months. | Not before this.
  breathlessness:
    answer: I'm a little short of breath while the discomfort's there, not otherwise. | Only slightly, during a bout.
    onset: The same four months. | Since the discomfort began.
    exertional: Only going uphill, when the discomfort comes. | Never when I'm sat still.
  facial-pain:
    answer: My lower jaw aches along with my chest sometimes. Nothing in the sinuses. | Just the jaw, during a bout.
    onset: These few months. | As long as the chest.

answers:
  complaint: I get a bit of discomfort in my chest. The nurse made more of it than I would. | It's just some chest discomfort, on and off.
  tell-more: It comes and it goes, and I carry on. There's not a lot to tell. | I've been putting up with it.
  ideas: Age, I expect, and being out of condition. | I put it down to getting older.
  concerns: My husband depends on me. I can't afford to be laid up. | Who'd see to my husband.
  expectations: Tell me what it is, and I'll do as I'm told. | A straight answer will do.
  impact: I leave ten minutes earlier for things. That's all. | I've slowed down a bit.
  exercise-tolerance: I can walk a mile on the flat. Uphill, my chest stops me after two hundred yards. | Fine on the level, but not far uphill.
  heartburn: I don't get heartburn or acid. | No acid, no.
  fainting: I've never fainted. | No blackouts.
  dizziness: I don't go dizzy with it. | No dizziness.
  palpitations: I've had no palpitations. | No fluttering.
  orthopnoea: I lie flat on one pillow with no trouble. | I'm fine lying down.
  leg-swelling: My ankles don't swell. | No swelling.
  calf-pain: My calves don't hurt when I walk. | Legs are fine.
  sweating: I don't go sweaty with it. | No sweats.
  nausea-vomiting: I don't feel sick with it. | No sickness.
  sleep: I sleep soundly. | No trouble sleeping.
  blood-in-stool: I've seen no blood and nothing black. | No bleeding.
  jaw-scalp: Chewing doesn't hurt, and my scalp's not tender. | No trouble chewing.
  sore-throat: My throat's not sore as such. | No sore throat.
  stress: Looking after my husband is work, but I cope. | No more than usual.
  medical-history: I've blood pressure, and I was told my cholesterol was seven. No asthma or ulcers. | Blood pressure and cholesterol.
  blood-pressure: My blood pressure's been treated for ten years. | Yes, I take a tablet for it.
  cholesterol: My cholesterol was seven last year. I said I'd try diet first. | The cholesterol's high, and not treated.
  diabetes: I'm not diabetic. | No diabetes.
  heart-history: I've never had heart trouble or a stroke. | Nothing before.
  lung-history: I've never had asthma. | My lungs are sound.
  surgery: I had my gallbladder out at forty-five. | Only the gallbladder.
  admissions: I was in for my gallbladder and for the children. | Nothing recent.
  previous-care: I've only seen the nurse. No tests for this yet. | Just the nurse.
  medication: I take ramipril, five milligrams each morning. | Only ramipril.
  blood-thinners: I don't take aspirin or blood thinners. | None.
  allergies: I've no allergies. | None.
  family-history: My mother had a coronary at fifty-eight, and my brother has had stents. | Mother had a coronary, and young.
  smoking: I smoked twenty a day for thirty years. I packed it in five years ago. | Twenty a day, until five years back.
  alcohol: I have a sherry on Sundays. | One drink a week.
  recreational-drugs: I've never taken drugs. | Certainly not.
  occupation: I'm a school cook. | I run a school kitchen.
  living-situation: I live with my husband, who has bad arthritis. | With my husband.
  support: I'm the one who does the caring. My son would help if I asked. | My son's nearby.
  diet: Plain cooking. I like my butter and cheese. | Too much butter, I dare say.
  exercise: I walk to the bus and I'm on my feet at work. | Only walking.
  periods: My periods finished at fifty. | Long finished.
  contraception: I've never taken HRT. | No hormones.
  obstetric-history: I had two children, with no trouble. | Two, both straightforward.
  sexual-history: There's only ever been my husband. | Just my husband.
  travel: I've not been away in years. | No travel.
  immunisation: I have whatever jabs I'm sent for. | All up to date.
  driving: I don't drive. | I never learned.
  cough: I haven't a cough. | No cough.

findings:
  exertional:
    label: Brought on by walking uphill
    weight: 3
    topics: [chest-pain.exertional, chest-pain.aggravating, chest-pain.trigger, exercise-tolerance, breathlessness.exertional]
    tells: [uphill]
    why: Predictable provocation by effort is one of the three features of typical angina.
    question: Does the discomfort come on with exertion?
    nudge: Find out what she is doing when it comes.
    direction: What provokes an episode is the best guide to its source.
  rest:
    label: Settles within five minutes of stopping
    weight: 3
    topics: [chest-pain.relieving, chest-pain.exertional]
    tells: [within five minutes]
    why: Prompt relief by rest is the second typical feature.
    question: What makes the discomfort better?
    nudge: Ask what makes it go away.
    direction: How an episode ends is as telling as how it starts.
  constricting:
    label: Constricting, like a band
    weight: 2
    topics: [chest-pain.character]
    tells: [tight band]
    why: A constricting quality is the third typical feature. Many patients deny that it is pain.
    question: What does the discomfort feel like?
    nudge: She will not call it pain. Ask what she would call it.
    direction: Burning, stabbing and squeezing each suggest a different organ.
  jaw:
    label: Spreads to the jaw
    weight: 1
    topics: [chest-pain.radiation, facial-pain]
    tells: [lower jaw]
    why: Cardiac pain is often referred to the neck and jaw.
    question: Does the discomfort spread anywhere?
    nudge: Ask if she feels it anywhere else.
    direction: The pattern of spread reflects the nerve supply.
  unchanged:
    label: Pattern unchanged, with none at rest
    weight: 2
    topics: [chest-pain.progression]
    tells: [exactly the same]
    why: Worsening or rest pain would be an acute coronary syndrome and need admission.
    question: Is it getting worse over time?
    nudge: Establish whether the pattern has changed over the months.
    direction: The trend decides whether she can go home today.
  lipids:
    label: High cholesterol
    weight: 1
    topics: [medical-history, cholesterol]
    tells: [cholesterol]
    why: It is a major risk factor and a target for treatment.
    question: Do you have any medical conditions?
    nudge: Ask what past check-ups have found.
    direction: Her risk factors set how likely arterial disease is.
  ex-smoker:
    label: Thirty pack-years of smoking
    weight: 1
    topics: [smoking]
    tells: [twenty a day]
    why: The risk stays raised for years after stopping.
    question: Have you ever smoked?
    nudge: Ask about tobacco, past as well as present.
    direction: Old habits still count.
  family:
    label: Mother had an infarct at 58
    weight: 1
    topics: [family-history]
    tells: [had a coronary]
    why: Coronary disease in a close relative under 60 raises her risk.
    question: Does anything run in your family?
    nudge: Ask about her parents' health.
    direction: Early illness in relatives adds to her own risk.

examination:
  general:
    finding: Comfortable. BMI 29. Xanthelasma on both upper lids. No pallor.
    required: Anaemia worsens the symptom, and lipid deposits show her risk.
    nudge: Look at her face and eyes for clues to her risk.
  cardiovascular:
    finding: Pulse 78, regular and of normal character. Apex not displaced. Heart sounds normal, with no ejection murmur. No oedema. Chest wall not tender.
    required: Aortic stenosis and cardiomyopathy cause the same symptom.
    nudge: A narrowed valve can tell the same story, so listen for one.
  abdominal: {finding: "Soft and not tender, with old laparoscopy scars. No mass or enlarged organ."}
  skin: {finding: "Soft yellow plaques on both upper eyelids. No tendon deposits or rash."}

values: {total-cholesterol: 7.1, hdl-cholesterol: 1.1, triglycerides: 2.2, hba1c: 40}

tests:
  ct-coronary-angiogram:
    essential: It is the first-line test for typical symptoms without known coronary disease.
    alternatives: [stress-test]
    nudge: Choose a non-invasive test of the heart's own blood supply.
    report: A 75% stenosis of the mid left anterior descending artery. Mild plaque in the right coronary artery. The left main stem is clear.
  ecg:
    essential: It looks for old infarction, though a normal trace excludes nothing.
    nudge: Start with a resting tracing.
  fbc:
    essential: Anaemia can cause or worsen the symptom.
    nudge: Check that her blood can carry enough oxygen.
  lipids:
    essential: It gives a baseline for treatment.
    nudge: Measure the fats in her blood.
  stress-test:
    reasonable: Functional imaging shows whether a narrowing limits flow.
    report: Her usual discomfort at moderate workload, with reversible hypokinesia of the anterior wall.
  coronary-angiogram:
    inappropriate: An invasive test is kept for inconclusive imaging or symptoms that persist on treatment.
    report: A 75% stenosis of the mid left anterior descending artery.
  ultrasound-abdomen:
    inappropriate: Nothing suggests a biliary cause.
    report: The gallbladder has been removed. The bile duct and liver look normal.
    picture: none
  upper-gi-endoscopy:
    inappropriate: The discomfort follows effort rather than food.
reasonableTests: [echocardiogram, chest-xray, troponin, bnp, urine-acr, ambulatory-bp, abpi]

diagnosis:
  title: Stable angina
  code: I20.89
  synonyms: [angina, angina pectoris, exertional angina, stable angina pectoris, chronic coronary syndrome, stable coronary artery disease, stable ischaemic heart disease, effort angina, angina of effort]
  giveaways: [ischaemia, coronary artery disease]
  for:
    finding.exertional: Provoked by effort
    finding.rest: Relieved by rest
    finding.constricting: Constricting
    test.ct-coronary-angiogram: A tight coronary stenosis

rivals:
  - title: Unstable angina
    for: {finding.constricting: Cardiac-sounding discomfort}
    against: {finding.unchanged: Unchanged for months and never at rest}
  - title: Gastro-oesophageal reflux disease
    for: {answer.chest-pain.site: Recurrent central discomfort}
    against: {answer.heartburn: No acid, finding.exertional: Follows effort}
  - title: Aortic stenosis
    for: {finding.exertional: Exertional discomfort}
    against: {exam.cardiovascular: No murmur, answer.fainting: No syncope}

management:
  actions:
    gtn:
      label: Give a GTN spray and teach its use
      weight: 3
      wordings: [GTN, glyceryl trinitrate, sublingual nitrate, nitrate spray, nitroglycerin]
    antianginal:
      label: Start a beta blocker or calcium channel blocker
      weight: 3
      wordings: [beta blocker, bisoprolol, atenolol, calcium channel blocker, amlodipine, diltiazem]
    aspirin:
      label: Start low-dose aspirin
      weight: 2
      wordings: [aspirin, antiplatelet, clopidogrel, aspirin 75]
    statin:
      label: Start a high-intensity statin
      weight: 2
      wordings: [statin, atorvastatin, rosuvastatin, lipid lowering]
    risk:
      label: Address diet, activity and blood pressure
      weight: 1
      wordings: [lifestyle advice, diet, weight loss, blood pressure control, increase ramipril]
    emergency:
      label: Tell her when to call an ambulance
      weight: 1
      wordings: [999, ambulance, safety-net, pain at rest]
  harmful:
    lysis:
      label: Treating it as an acute occlusion
      penalty: 2
      why: She has no acute event, and would take the bleeding risk for nothing.
      wordings: [thrombolysis, fondaparinux, primary PCI, heparin infusion]
  modelPlan: Explain the diagnosis. GTN spray for episodes and before effort; repeat after five minutes, and call 999 if the pain lasts five minutes more or comes at rest. Start bisoprolol, aspirin 75 mg and atorvastatin 80 mg. Lifestyle advice and better blood pressure control. Review in four weeks, and consider revascularisation if two drugs do not control it.

hints:
  thinking:
    - {needs: [], leadsTo: finding.exertional, text: "With a symptom that comes and goes, the pattern is the diagnosis. Learn what starts each bout."}
    - {needs: [finding.exertional], leadsTo: finding.rest, text: "It appears when demand rises. See what happens when demand falls again."}
    - {needs: [finding.exertional, finding.rest], leadsTo: finding.unchanged, text: "You have a mismatch of supply and demand. How urgent it is depends on whether it is changing."}
  historyDone: Count three things, the quality of the discomfort, what brings it on and what ends it. Then note how steady the pattern has been.
  examinationDone: No murmur and no pallor remove two mimics. The deposits on her eyelids hint at what is in her arteries.
  investigationsDone: A resting heart can trace normally. The scan shows why supply cannot rise when she needs it to.

teaching: Typical angina is constricting, provoked by effort and relieved within about five minutes by rest or GTN. A normal resting ECG does not exclude it. Ask about rest pain and a worsening pattern, and listen for aortic stenosis. Treat the symptom with GTN and a beta blocker or calcium channel blocker, and the risk with aspirin and a statin.

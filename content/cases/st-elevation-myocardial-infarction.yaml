format: 1
id: pawel-armitage
title: Chest pain this morning
specialty: Emergency medicine
difficulty: 1
presentation: chest-pain
hintPool: 3

patient: {name: Pawel Armitage, age: 61, sex: male, manner: in-pain}
setting: Emergency department, 08:40
briefing: His wife drove him in and the triage nurse has brought him straight through. He has had no treatment yet. The hospital has a cardiac centre on site.
vitals: {heartRate: 96, bloodPressure: 146/88, respiratoryRate: 20, oxygenSaturation: 96, temperature: 36.5}

symptoms:
  chest-pain:
    answer: Yes. My chest. It's bad. | It's my chest, and it hurts a lot.
    onset: Ten past seven. An hour and a half ago. | About ninety minutes.
    onset-speed: It built up. Five or ten minutes to get this bad. | Over several minutes.
    trigger: I was just eating my toast. | Sitting at breakfast.
    site: Right in the middle. Behind the breastbone. | The centre.
    radiation: Down my left arm and up into my jaw. Not to my back. | Left arm and jaw.
    character: Crushing. Like someone's parked on me. | A heavy, crushing weight.
    severity: Eight out of ten. | Eight, easily.
    timing: Constant. It hasn't let up once. | There the whole time.
    progression: Got bad and stayed bad. | No better.
    aggravating: Walking in from the car made it worse. | Moving about.
    relieving: Nothing helps. Not even sitting still. | Nothing shifts it.
    exertional: It came at rest, and it's worse if I walk. | Resting doesn't stop it.
    pleuritic: Breathing makes no difference to it. | Same breathing in or out.
    positional: Same whichever way I sit or lie. | No position helps.
    meal-related: It's not the food. It was only toast. | Nothing to do with eating.
    treatments-tried: Gaviscon. Useless. | Only Gaviscon.
    previous-episodes: Twinges, this last fortnight, walking uphill. They went in two minutes. Never like this. | Some twinges on hills lately.
  sweating:
    answer: The sweat's pouring off me. Cold sweat. | I'm in a cold sweat.
    onset: Since the pain started. | It came with the pain.
    severity: My shirt's wet through. | Soaked.
  nausea-vomiting:
    answer: I feel sick. Threw up once at home. | Sick once, and still queasy.
    onset: About half seven. | Soon after it began.
  breathlessness:
    answer: Bit short of breath, yes. | I'm a little breathless.
    onset: Only since the pain. | This morning.
    exertional: Worse when I walked in. | Worse on moving.
  colour-change:
    answer: Wife says I've gone grey. | I'm told I look grey.
    onset: Since breakfast. | This morning.
  facial-pain:
    answer: My jaw aches. It's coming up from the chest, and down the left arm too. | Just the jaw, with the chest pain.
    onset: Same time as the chest. | This morning.

answers:
  complaint: Pain in my chest. Can you give me something? | My chest. It really hurts.
  tell-more: Thought it would pass. It hasn't. Wife wouldn't let me go to work. | It just won't go.
  ideas: Hoped it was indigestion. Don't think so now. | Not indigestion, is it?
  concerns: Am I going to die? | That this is it.
  expectations: Stop the pain. Please. | Just make it stop.
  impact: Can't do a thing. Could hardly get my shoes on. | It's floored me.
  vomit-content: What came up was just breakfast. | Only toast and tea.
  haematemesis: No blood came up. | No blood in it.
  heartburn: No acid or burning. This isn't like indigestion. | Not heartburn.
  back-pain: Nothing in my back. | My back's fine.
  fainting: Haven't passed out. | No blackout.
  palpitations: No fluttering or racing. | No palpitations.
  weakness: No weakness. Everything moves. | Nothing's weak.
  calf-pain: Legs are fine. No calf pain. | Nothing in the calves.
  blood-in-stool: No blood or black motions. Never had a bleed. | No bleeding.
  jaw-scalp: Chewing doesn't hurt and my scalp's fine. | No trouble chewing.
  appetite: Couldn't face food now. Fine until today. | Only off it this morning.
  exercise-tolerance: Could walk miles, until I got twinges in the chest on hills this fortnight. | Hills have given me twinges lately.
  anxiety: Not a worrier. Scared now, though. | Only today.
  medical-history: Diabetes, eight years. Blood pressure. Cholesterol. | Diabetes, pressure and cholesterol.
  diabetes: Type 2 diabetes, eight years. Tablets only. Sugars run high. | Yes, diabetes, on tablets.
  blood-pressure: Pressure's high. On a tablet for it. | Yes, treated.
  cholesterol: Cholesterol's high. Never collected the statin. | High, and not treated.
  heart-history: No heart trouble before. No stroke. | Never diagnosed with any.
  surgery: Hernia, twenty years back. Nothing recent. | Just a hernia repair.
  admissions: Only a day, for a hernia. | Just the hernia.
  medication: Metformin for the diabetes, twice a day. Amlodipine. Nothing else. | Metformin and amlodipine.
  adherence: I take them, mostly. Never started the statin. | Most days.
  blood-thinners: No blood thinners. No aspirin today either. | None.
  supplements: Only Gaviscon today. No Viagra or the like. | Just the Gaviscon.
  allergies: No allergies. Aspirin's fine. | None.
  family-history: My brother had a bypass at fifty-two. Dad's heart took him at sixty. | Brother's bypass, and Dad's heart.
  smoking: I smoke twenty a day. Forty years. | Twenty a day since I was young.
  alcohol: Few beers at the weekend. | Four or five cans a week.
  recreational-drugs: No drugs. No cocaine. | Never.
  occupation: I drive a bus. | Bus driver.
  driving: I drive for a living. Bus licence. | Yes, car and bus.
  living-situation: Live with my wife. | Me and the wife.
  support: Wife's here. Son's on his way. | My wife and son.
  diet: Canteen food. Too many fry-ups. | Not a good diet.
  exercise: Not much exercise. Sat down all day. | Hardly any.
  recent-food: Half a slice of toast at seven. | Toast, at seven.
  travel: Not been away. | No trips.
  immunisation: Get my flu jab every year. | Flu jab, in autumn.
  sexual-history: Just my wife. | Only the wife.

findings:
  crushing:
    label: Crushing pain
    weight: 3
    topics: [chest-pain.character]
    tells: [crushing]
    why: Heavy central pressure is the typical quality of ischaemic pain.
    question: What does the pain feel like?
    nudge: Have him describe the pain in his own words.
    direction: The quality of a pain is your first guide to its source.
  radiation:
    label: Spreads to the left arm and jaw
    weight: 2
    topics: [chest-pain.radiation, facial-pain]
    tells: [left arm]
    why: Spread to the arm and jaw makes a cardiac cause more likely; spread to the back would suggest the aorta.
    question: Does the pain spread anywhere?
    nudge: Ask whether the pain stays in one place.
    direction: Different organs refer pain to different places.
  sweating:
    label: Cold sweat with the pain
    weight: 2
    topics: [sweating]
    tells: [cold sweat]
    why: Autonomic upset is among the strongest bedside predictors of infarction.
    question: Have you been sweaty or clammy?
    nudge: Ask about sweating since this began.
    direction: The body's reaction to a pain says how serious it is.
  warning:
    label: A fortnight of exertional warning pains
    weight: 2
    topics: [chest-pain.previous-episodes, exercise-tolerance]
    tells: [twinges]
    why: New exertional pain shows a plaque that had already become unstable.
    question: Have you had this pain before?
    nudge: Find out whether today is really the first time.
    direction: Milder episodes in the past can show what today's is.
  not-pleuritic:
    label: Unaffected by breathing
    weight: 1
    topics: [chest-pain.pleuritic]
    tells: [breathing makes no difference]
    why: This argues against pericarditis, pneumothorax and embolism.
    question: Is the pain worse when you breathe in?
    nudge: Check how the pain behaves with a deep breath.
    direction: One question sorts the linings of the chest from what lies inside them.
  diabetes:
    label: Has diabetes
    weight: 1
    topics: [medical-history, diabetes, medication]
    tells: [diabetes]
    why: Diabetes is a major coronary risk factor, and glucose needs watching in the acute phase.
    question: Do you have any medical conditions?
    nudge: Ask what he is already treated for.
    direction: His other conditions set the odds before any test.
  smoker:
    label: Forty pack-years of smoking
    weight: 1
    topics: [smoking]
    tells: [twenty a day]
    why: Smoking is his largest modifiable risk.
    question: Do you smoke?
    nudge: Ask about tobacco.
    direction: Habits weigh heavily in the risk of arterial disease.
  family:
    label: Early coronary disease in the family
    weight: 1
    topics: [family-history]
    tells: [bypass]
    why: Coronary disease in a brother before 55 is an independent risk factor.
    question: Do any illnesses run in your family?
    nudge: Ask about his parents and siblings.
    direction: What struck his relatives, and how young, bears on his own risk.

examination:
  general: {finding: "Grey, sweating and distressed, with a fist held to his sternum. Tar-stained fingers."}
  hydration: {finding: Moist mucous membranes. Hands cool and clammy. Capillary refill 2 seconds.}
  cardiovascular:
    finding: Pulse 96, regular and equal at both wrists. JVP not raised. A fourth heart sound. No murmur or rub. No oedema.
    required: It looks for shock, a new murmur and unequal pulses before antithrombotic treatment.
    nudge: Feel both pulses and listen to his heart.
  respiratory:
    finding: Air entry equal, with clear bases. The chest wall is not tender.
    required: Crackles would show that the left ventricle is failing.
    nudge: Listen at the lung bases.

values: {troponin: 186, glucose: 12.4, hba1c: 66, total-cholesterol: 6.7, hdl-cholesterol: 0.9, triglycerides: 2.8, white-cells: 11.8}

tests:
  ecg:
    essential: It makes the diagnosis and triggers reperfusion, and should be done within ten minutes.
    nudge: One bedside tracing matters more than anything else here.
    report: Sinus rhythm at 96. ST elevation in V1 to V4, with ST depression in II, III and aVF.
    picture: {stElevation: [V1, V2, V3, V4], stDepression: [II, III, aVF]}
  troponin:
    essential: It confirms myocardial injury, though treatment must not wait for it.
    nudge: Send the blood marker of damage to heart muscle, but do not wait for it.
  coronary-angiogram:
    reasonable: It is the route to treatment.
    report: The proximal left anterior descending artery is occluded by thrombus. Mild disease elsewhere.
  echocardiogram:
    reasonable: It measures the damage, provided it causes no delay.
    report: The anterior wall and apex barely move. Ejection fraction 42%. Valves and aortic root normal. No effusion.
  ct-coronary-angiogram:
    inappropriate: It delays opening the artery and cannot treat it.
    report: No contrast passes beyond the proximal left anterior descending artery.
  stress-test:
    inappropriate: Stressing a heart that is infarcting could kill him.
    report: Not performed, because he has pain at rest.
  ctpa:
    inappropriate: Nothing suggests an embolus, and the delay costs heart muscle.
reasonableTests: [chest-xray, lipids, group-and-save, bnp, creatine-kinase, amylase, lipase]

diagnosis:
  title: ST-elevation myocardial infarction
  code: I21.3
  synonyms: [STEMI, anterior STEMI, anteroseptal STEMI, myocardial infarction, acute MI, anterior MI, MI, heart attack]
  giveaways: [infarct, ACS, acute coronary syndrome]
  for:
    finding.crushing: Crushing pain at rest
    finding.radiation: Spread to arm and jaw
    finding.sweating: Cold sweat
    test.ecg: Anterior ST elevation with reciprocal change

rivals:
  - title: Aortic dissection
    for: {answer.blood-pressure: Severe pain in a hypertensive man}
    against: {answer.chest-pain.onset-speed: Built up over minutes, exam.cardiovascular: Equal pulses and no murmur}
  - title: Acute pericarditis
    for: {test.ecg: ST elevation}
    against: {finding.not-pleuritic: Not pleuritic, exam.cardiovascular: No rub}
  - title: Stable angina
    for: {finding.warning: Recent pain on hills}
    against: {answer.chest-pain.timing: Unrelenting pain, test.troponin: Raised troponin}

management:
  actions:
    pci:
      label: Activate the catheter laboratory for primary PCI
      weight: 3
      wordings: [PCI, PPCI, cath lab, angioplasty, coronary stent, percutaneous coronary intervention, reperfusion]
    aspirin:
      label: Give aspirin 300 mg
      weight: 3
      wordings: [aspirin, dual antiplatelet, DAPT, antiplatelet loading]
    second-antiplatelet:
      label: Add a second antiplatelet
      weight: 2
      wordings: [prasugrel, ticagrelor, clopidogrel, dual antiplatelet, DAPT, P2Y12 inhibitor]
    pain:
      label: Relieve the pain with a nitrate and an opioid
      weight: 1
      wordings: [morphine, GTN, nitrate, analgesia, opioid]
    monitor:
      label: Monitor the rhythm, with a defibrillator at hand
      weight: 1
      wordings: [cardiac monitoring, telemetry, CCU, coronary care, defibrillator]
    prevention:
      label: Start secondary prevention
      weight: 2
      wordings: [statin, atorvastatin, ACE inhibitor, ramipril, beta blocker, secondary prevention]
    rehabilitation:
      label: Offer rehabilitation and help to stop smoking
      weight: 1
      wordings: [cardiac rehab, cardiac rehabilitation, smoking cessation, stop smoking]
  harmful:
    nsaid:
      label: Giving an NSAID for the pain
      penalty: 2
      why: NSAIDs raise the risk of reinfarction and bleeding.
      wordings: [ibuprofen, naproxen, diclofenac]
    discharge:
      label: Managing him as an outpatient
      penalty: 3
      why: An artery is blocked now, and he could arrest at any moment.
      wordings: [send home, manage as an outpatient, chest pain clinic]
  modelPlan: Aspirin 300 mg now and activate the cath lab for primary PCI. Load with prasugrel as cardiology advise. GTN and IV morphine with an antiemetic. Continuous cardiac monitoring beside a defibrillator. Afterwards start atorvastatin, ramipril and a beta blocker, control his glucose, and offer cardiac rehabilitation and smoking cessation. He must tell the DVLA because he drives a bus.

hints:
  thinking:
    - {needs: [], leadsTo: finding.crushing, text: "He looks ill, so be quick. Start with what the pain is like and where it goes."}
    - {needs: [finding.crushing], leadsTo: test.ecg, text: "A pain of that quality at rest needs a tracing before you ask much more."}
    - {needs: [test.ecg], leadsTo: exam.cardiovascular, text: "Before you give drugs that promote bleeding, check that his pulses match and that there is no new murmur."}
  historyDone: A fortnight of pain on effort has become pain at rest that will not stop. Think what has changed inside the vessel.
  examinationDone: Equal pulses, no murmur and dry lungs make a torn vessel or a failing pump unlikely so far.
  investigationsDone: See which neighbouring leads are raised and which mirror them. That pattern belongs to one artery.

teaching: Crushing pain at rest with regional ST elevation and reciprocal depression is an occluded coronary artery. Give aspirin and call the catheter laboratory without waiting for troponin. Primary PCI is preferred if it can be delivered within 120 minutes of when fibrinolysis could have been given. Oxygen is only for hypoxia.

format: 1
id: gloria-hutchins
title: My arm isn't working
specialty: Emergency medicine
difficulty: 1
presentation: weakness
hintPool: 3
patient: {name: Gloria Hutchins, age: 73, sex: female, manner: anxious}
setting: Emergency department, 10:05
briefing: Her husband drove her straight here and is parking the car. She is frightened, and is holding one arm in her lap with the other.
vitals: {heartRate: 94, bloodPressure: 168/92, respiratoryRate: 18, oxygenSaturation: 97, temperature: 36.7}

topics:
  last-well:
    name: When she was last well
    examples: [When were you last well?, What time were you last completely normal?, When were you last seen well?]
  face:
    name: Drooping of the face
    examples: [Any facial droop?, Has your face drooped?, Is one side of your mouth drooping?, Any facial weakness?]
  earlier-attacks:
    name: Earlier attacks
    examples: [Have you had a stroke or TIA before?, Have you ever had a mini-stroke?, Any previous TIAs?, Have you ever had a stroke?]
  relatives:
    name: Similar illness in relatives
    examples: [Any family history of stroke?, Has anyone in your family had a stroke?, Did either of your parents have a stroke?]

symptoms:
  weakness:
    answer: My arm won't do what I tell it. Oh, what's happening to me? | My arm's gone weak.
    onset: At ten to nine. The news was about to come on, and I was perfectly well until then. | Ten to nine this morning.
    onset-speed: In an instant. The teapot just fell out of my hand. | All in an instant.
    trigger: I was only pouring the tea, and it went in an instant. | Nothing. One instant I was pouring tea.
    site: My left arm, and my left leg a bit. Bill says my mouth has dropped on that side too. | The left arm and leg, and my mouth has dropped.
    radiation: It didn't spread. It was all there at once. | It all came together.
    character: Heavy and dead, like someone else's arm. | A dead weight.
    severity: I can hardly lift it, and I can't grip at all. | I can't hold anything.
    timing: It's been there ever since. | It hasn't let up.
    progression: It's just the same. I keep hoping it'll come back. | No better and no worse.
    aggravating: Nothing changes it. | Nothing makes it worse.
    relieving: Nothing. I've tried rubbing it. | Nothing helps.
    treatments-tried: I've not taken anything. We came straight here. | Nothing at all.
    previous-episodes: Two weeks ago that hand went clumsy for ten minutes. I should have told someone, shouldn't I? | Once, for ten minutes, a fortnight ago.
  speech:
    answer: I'm slurring, aren't I? I know the words, they just come out thick. | It's slurred, as if I'd been drinking.
    onset: At the same moment as the arm. | It came with the arm.
  numbness:
    answer: That arm and cheek feel numb, like after the dentist. | Numb, on the weak side.
    onset: At the same moment. | With the weakness.
  balance:
    answer: I lean to one side, and Bill had to hold me up. | I can't walk without help.
    onset: Since this began. | Just this morning.
  movement:
    answer: I can barely move that arm, and the leg drags. | The arm hardly moves.
    onset: Since this began. | This morning.
  palpitations:
    answer: My heart does flutter, all out of step. I never mentioned it. | It goes out of step at times.
    onset: On and off for six months. | About six months.
    timing: A few hours at a time, most weeks. | Most weeks.
  swallowing:
    answer: I spluttered on a sip of water in the car. | Water made me splutter.
    onset: Only this morning. | Just today.
  voice-change:
    answer: I'm not hoarse, but I'm slurring, aren't I? | Only the slurring.
    onset: At the same moment as the arm. | It came with the arm.
answers:
  complaint: My arm isn't working. Please help me. | I can't use my arm.
  tell-more: I've never been so frightened. Bill just put me in the car. | I don't understand it. It won't move properly.
  ideas: Is it a trapped nerve? Please say it is. | I daren't think.
  concerns: That I'll end up like my mother, not able to do anything for myself. | Being left helpless.
  expectations: Is there something you can give me? | Please make it come back.
  impact: I couldn't even do up my coat. | I can't do anything with it.
  headache: No, I've no headache at all. | No headache.
  seizure: I didn't shake or have a fit. Bill was there, and I was awake throughout. | No fit. I was awake throughout.
  fainting: I didn't black out. I was awake throughout. | No, awake throughout.
  injury: I didn't fall or bang my head. | No knocks.
  vision: I think I can see all right. | My sight seems normal.
  visual-phenomena: No zigzags or flashing. | Nothing like that.
  nausea-vomiting: I've not been sick. | No sickness.
  neck-stiffness: My neck doesn't hurt. | No neck pain.
  chest-pain: I've no pain in my chest or back. | No chest pain.
  back-pain: My back doesn't hurt. | No back pain.
  dizziness: Nothing's spinning. | I'm not dizzy.
  fever: I've had no temperature. | No fever.
  confusion: I'm not muddled, just frightened. | I know where I am.
  bruising: I've never had any serious bleeding. | I don't bleed easily.
  blood-in-stool: I've had no bleeding from the bowel. | No blood.
  medical-history: High blood pressure and cholesterol. Never a bleed or an ulcer. | Blood pressure and cholesterol.
  blood-pressure: I've had high blood pressure for fifteen years. | It's treated, but runs high.
  cholesterol: My cholesterol's raised, so I take a statin. | I'm on a statin.
  heart-history: I've never been told of any heart trouble. | Nothing that's been found.
  diabetes: I'm not diabetic. | No diabetes.
  surgery: Only a hysterectomy, thirty years ago. Nothing recent. | No recent operations.
  admissions: Only for my hysterectomy and my babies. | Not for thirty years.
  medication: Amlodipine for blood pressure, and atorvastatin. Nothing to thin the blood. | Amlodipine and a statin, and nothing to thin the blood.
  blood-thinners: No, nothing to thin the blood. Not even aspirin. | Nothing to thin the blood.
  allergies: I've no allergies. | None.
  family-history: My mother was paralysed down one side at eighty. | Mother lost the use of one side.
  smoking: I stopped smoking twenty years ago. | Not for twenty years.
  alcohol: A small sherry at weekends. | Hardly any.
  recreational-drugs: No drugs, never. | Never.
  occupation: I'm a retired dressmaker. I still sew. | I was a dressmaker.
  living-situation: I live with my husband, Bill, in a house with stairs. | With Bill.
  support: I do everything myself. I've never needed help. | I'm fully independent.
  handedness: I'm right-handed. | My right.
  recent-food: Toast, at half past eight. | Just breakfast.
  diet: Ordinary home cooking. | Plain meals.
  obstetric-history: I had three children. | Three, all normal births.
  periods: They stopped with my hysterectomy. | Long ago.
  sexual-history: There's only ever been Bill. | Just my husband.
  travel: We've not been abroad. | No travel.
  immunisation: I've had all my jabs. | Up to date.
  driving: I do drive. Will I have to stop? | Yes, most days.
  last-well: I was perfectly well until ten to nine this morning. | Right up to ten to nine.
  face: Bill says my mouth has dropped on the left. It's the same side as my arm and leg. | My mouth has dropped, on the left.
  earlier-attacks: I've never been told so. But two weeks ago that hand went clumsy for ten minutes. | Only that clumsy hand for ten minutes, a fortnight ago.
  relatives: My mother was paralysed down one side at eighty. | Mother lost the use of one side.
findings:
  time:
    label: Began at 08:50, when she was well
    weight: 3
    topics: [weakness.onset, last-well]
    tells: [ten to nine]
    why: At 75 minutes she is within the window for both thrombolysis and thrombectomy.
    question: Exactly when did the weakness start?
    nudge: Pin down the start by the clock.
    direction: Her treatment options depend on it.
  sudden:
    label: Instant onset
    weight: 3
    topics: [weakness.onset-speed, weakness.trigger, weakness.radiation]
    tells: [instant, all there at once]
    why: A deficit that is complete at once is vascular.
    question: Did it come on suddenly or gradually?
    nudge: Ask how quickly it developed.
    direction: In neurology, tempo gives the mechanism.
  side:
    label: Left face, arm and leg affected
    weight: 2
    topics: [weakness.site, face]
    tells: [has dropped]
    why: Face, arm and leg on one side localise to the opposite hemisphere.
    question: Which parts of you are weak?
    nudge: Find out whether it is only the arm.
    direction: Distribution gives the site.
  speech:
    label: Slurred speech
    weight: 1
    topics: [speech, voice-change]
    tells: [slurring]
    why: Dysarthria with intact language fits the non-dominant hemisphere.
    question: Has your speech changed?
    nudge: Ask about her talking.
    direction: A nerve in the arm would affect nothing else.
  warning:
    label: A brief similar episode two weeks ago
    weight: 1
    topics: [weakness.previous-episodes, earlier-attacks]
    tells: [ten minutes]
    why: That was a transient ischaemic attack.
    question: Has anything like this happened before?
    nudge: Ask about earlier episodes, however brief.
    direction: There may have been a warning.
  palpitations:
    label: Irregular palpitations for months
    weight: 2
    topics: [palpitations]
    tells: [out of step]
    why: Untreated atrial fibrillation is the likely source of an embolus.
    question: Have you had any palpitations?
    nudge: Ask about her heartbeat.
    direction: The cause may lie a long way from the symptom.
  no-anticoagulant:
    label: Takes no anticoagulant
    weight: 2
    topics: [blood-thinners, medication]
    tells: [thin the blood]
    why: Anticoagulation would usually rule out thrombolysis.
    question: Do you take any blood thinners?
    nudge: Check her medicines.
    direction: One class of drug would close off a treatment.
  no-headache:
    label: No headache
    weight: 1
    topics: [headache]
    tells: [no headache]
    why: Headache would favour haemorrhage or migraine, though only a scan can exclude a bleed.
    question: Do you have a headache?
    nudge: Ask whether her head hurts.
    direction: It shifts the odds between causes.
  no-seizure:
    label: No seizure or loss of consciousness
    weight: 1
    topics: [seizure, fainting]
    tells: [awake throughout]
    why: Weakness after a seizure is a common mimic.
    question: Did you have a fit or any jerking?
    nudge: Ask whether there was any shaking or blackout.
    direction: Mimics must be excluded quickly.
examination:
  general: {finding: Alert and frightened with slurred speech. No sign of injury.}
  limb-neurology:
    finding: Left arm power 2/5 and left leg 4/5, with reduced tone and sensation and an upgoing left plantar. She ignores touch on the left when both sides are touched together. The right side is normal.
    required: It confirms an upper motor neurone deficit and grades it.
    nudge: Test power, sensation and plantars on both sides.
  cranial-nerves:
    finding: Left lower facial weakness, with the forehead spared. Reduced sensation on the left cheek. Dysarthria. Fields full, with left visual inattention. Pupils and eye movements normal.
    required: Forehead sparing and inattention place the lesion in the hemisphere.
    nudge: Examine her face, fields and eye movements.
  cardiovascular:
    finding: Pulse about 94 and irregularly irregular. No murmur or signs of failure. Arm pulses equal.
    required: It finds the source of the embolus.
    nudge: Feel her pulse for a full half minute.
  gait: {finding: She cannot stand unaided and leans to the left. Right-sided coordination is normal.}
  cognition: {finding: Alert and oriented with GCS 15. Naming and comprehension intact. She tends to neglect her left side.}
  abdominal: {finding: "Soft and not tender, with an old low transverse scar. No mass. Bladder not palpable."}
  pelvic: {finding: "With a chaperone. The uterus and cervix have been removed. The vault is healthy, with no mass."}
values: {glucose: 6.3, total-cholesterol: 4.9, nt-probnp: 620}
tests:
  ct-head:
    essential: It excludes haemorrhage before thrombolysis. Early on, the brain itself may look normal.
    alternatives: [mri-head]
    nudge: She needs a picture of her brain within minutes.
    report: No haemorrhage or established low density. The right middle cerebral artery is hyperdense.
    picture: {denseArtery: right}
  capillary-glucose:
    essential: Hypoglycaemia is the mimic that must be excluded first.
    alternatives: [glucose, vbg]
    nudge: A finger-prick excludes the most treatable mimic.
  ct-angiogram-head:
    essential: It finds a large-vessel occlusion that can be removed.
    nudge: While she is in the scanner, look at the arteries too.
    report: The proximal right middle cerebral artery is occluded. Good collaterals. No significant carotid stenosis.
  ecg:
    essential: It confirms the rhythm, which decides later prevention.
    nudge: Record her heart rhythm, without delaying the scan.
    report: Irregularly irregular narrow complexes at 94 with no P waves. No ST change.
    picture: {rhythm: atrial-fibrillation}
  mri-head: {reasonable: It is more sensitive but must not delay treatment., report: Restricted diffusion in the right middle cerebral territory with no change yet on FLAIR. No haemorrhage., picture: none}
  echocardiogram: {reasonable: It can follow later., report: A dilated left atrium. Normal valves and ventricular function.}
  ambulatory-ecg: {reasonable: It adds little once the ECG has shown the rhythm., report: Long runs of atrial fibrillation.}
  lumbar-puncture: {inappropriate: It has no role and would prevent thrombolysis.}
  eeg: {inappropriate: There was no seizure and it wastes the treatment window., report: Slowing over the right hemisphere. No epileptiform activity.}
  ultrasound-pelvis: {inappropriate: "She has no pelvic symptom, and every minute counts.", report: The uterus has been removed. No adnexal mass or free fluid., picture: none}
reasonableTests: [lipids, troponin, carotid-doppler, chest-xray, group-and-save]
diagnosis:
  title: Ischaemic stroke
  code: I63
  synonyms: [stroke, cerebral infarction, cerebral infarct, CVA, cerebrovascular accident, MCA infarct, cortical stroke, cortical infarct, cardioembolic stroke, PACS, partial anterior circulation stroke]
  giveaways: [infarct, thrombolysis, thrombectomy]
  for:
    finding.sudden: Instant onset
    finding.side: "Face, arm and leg"
    test.ecg: Atrial fibrillation
    test.ct-head: Dense artery and no bleed
rivals:
  - title: Intracerebral haemorrhage
    for: {finding.sudden: Sudden deficit with hypertension}
    against: {finding.no-headache: No headache, test.ct-head: No blood}
  - title: Hypoglycaemia
    for: {finding.speech: Slurred speech and weakness}
    against: {test.capillary-glucose: Normal glucose}
  - title: Transient ischaemic attack
    for: {finding.warning: An earlier episode resolved}
    against: {exam.limb-neurology: The deficit persists, test.ct-angiogram-head: The artery is still blocked}
management:
  actions:
    lyse: {label: Give thrombolysis now, weight: 3, wordings: [thrombolysis, alteplase, tenecteplase, tPA, thrombolyse]}
    retrieve: {label: Refer for thrombectomy, weight: 3, wordings: [thrombectomy, clot retrieval, endovascular treatment, interventional neuroradiology]}
    unit: {label: Call the stroke team and admit to a stroke unit, weight: 2, wordings: [stroke unit, stroke team, HASU, stroke call, stroke consultant]}
    swallow: {label: Keep nil by mouth until her swallow is screened, weight: 2, wordings: [swallow screen, swallow assessment, nil by mouth, NBM, SALT]}
    aspirin: {label: "Start aspirin later, after a clear scan at 24 hours", weight: 1, wordings: [aspirin, antiplatelet, repeat CT, clopidogrel]}
    prevent: {label: Plan later anticoagulation for atrial fibrillation, weight: 2, wordings: [anticoagulation, DOAC, apixaban, edoxaban]}
    observe: {label: Monitor neurology and keep pressure below 185/110, weight: 1, wordings: [neuro obs, neurological observations, monitor blood pressure, BP control]}
    rehab: {label: Begin rehabilitation, weight: 1, wordings: [physiotherapy, rehabilitation, occupational therapy, physio]}
  harmful:
    heparin: {label: Anticoagulating immediately, penalty: 3, why: It risks bleeding into the infarct and prevents thrombolysis., wordings: [heparin infusion, IV heparin, treatment dose LMWH]}
    clinic: {label: Referring to a TIA clinic, penalty: 3, why: Her deficit persists and is treatable now., wordings: [TIA clinic, send home]}
  modelPlan: Call the stroke team. With no bleed on CT, give thrombolysis now and transfer at once for thrombectomy. Stroke unit care with neuro obs, keeping pressure below 185/110. Nil by mouth until a swallow screen. Repeat CT at 24 hours, then aspirin 300 mg. Change to apixaban after some days, as the specialist advises. Early physiotherapy. She must not drive for at least a month.
hints:
  thinking:
    - {needs: [], leadsTo: finding.sudden, text: "Weakness that takes seconds, days or months has a different cause in each case. Find out which."}
    - {needs: [finding.sudden], leadsTo: finding.time, text: That speed means a blood vessel. What you can offer depends on when she was last well.}
    - {needs: [finding.sudden], leadsTo: test.ct-head, text: A vessel has either blocked or burst and the treatments are opposite. The bedside cannot tell you which.}
  historyDone: One side failed at once, little more than an hour ago, after a warning and months of an uneven heartbeat.
  examinationDone: A spared forehead and inattention put this in the cortex. The pulse suggests where it came from.
  investigationsDone: There is no blood, and the brain still looks normal while an artery is shut. That is tissue that you can save.
teaching: Sudden focal weakness is a stroke until shown otherwise. Establish when the patient was last well, check glucose and scan at once. An early CT is done to exclude bleeding and is often normal. Give thrombolysis within 4.5 hours and refer a large-vessel occlusion for thrombectomy as well. After thrombolysis, aspirin waits 24 hours. Screen the swallow before anything is given by mouth.

format: 1
id: edith-kowalczyk
title: Terrible tummy pain
specialty: Surgery
difficulty: 3
presentation: abdominal-pain
hintPool: 5

patient: {name: Edith Kowalczyk, age: 79, sex: female, manner: in-pain}
setting: Emergency department, 12:30
briefing: Brought by ambulance with abdominal pain, and triaged as possible gastroenteritis. She is moaning and cannot settle on the trolley.
vitals: {heartRate: 118, bloodPressure: 142/84, respiratoryRate: 24, oxygenSaturation: 96, temperature: 36.9}

symptoms:
  abdominal-pain:
    answer: Oh, my tummy. It hurts so much. | My tummy, dear. Please help.
    onset: Half past eight this morning. Four hours. | Since half past eight.
    onset-speed: All at once. I was fine, and then I was doubled over. | All at once, out of nowhere.
    trigger: Nothing. I was drying a cup, and it hit me all at once. | It came all at once, at the sink.
    site: The middle. All over. I can't point to it. | All round the middle.
    radiation: Just my tummy. Not my back. | It doesn't go anywhere.
    character: Deep. Like being wrung out. | A dreadful, deep gripping.
    severity: Ten. Worse than childbirth. The morphine hasn't touched it. | Ten, even after the morphine.
    timing: It never stops. Not for a second. | All the time.
    progression: It's as bad as when it began. Worse. | No easing at all.
    aggravating: Nothing makes it worse. Not even pressing. It couldn't be worse. | Nothing changes it.
    relieving: Nothing. The ambulance man's morphine hasn't touched it. | Not even morphine.
    positional: I've tried every way of lying. None helps. | No position helps.
    meal-related: I'd only had toast. I've never had pain after meals. | Food's never brought pain on.
    pleuritic: Breathing doesn't change it. | No different with a breath.
    treatments-tried: They gave me morphine in the ambulance. It's done nothing. | Morphine, and it didn't help.
    previous-episodes: Never. Never anything like this. | No, not once.
  nausea-vomiting:
    answer: I was sick twice, straight after it started. | Twice, at the beginning.
    onset: Minutes after the pain. | About a quarter to nine.
  diarrhoea:
    answer: I had to rush to the toilet just after the pain began. Everything emptied out. Once more at ten, and nothing since. | It all emptied out, right at the start.
    onset: Within ten minutes of the pain. | Just after it began.
    character: Loose. Not watery. | Soft and loose.
  bowel-habit:
    answer: My bowels emptied out in a rush, just after the pain came. They were regular before. | They emptied out this morning.
    onset: Only this morning. | Today.
  blood-in-stool:
    answer: There was a little dark red in the pan, when I last went. | A bit of dark red.
    onset: About ten o'clock. | Mid-morning.
  stool-appearance:
    answer: It was loose and brown, with a little dark red at the end. | Loose, with some dark red.
    onset: This morning. | Today.
  palpitations:
    answer: My heart's jumping all over. It's always irregular, but it's faster today. | Irregular, and fast today.
    onset: Years, on and off. Faster since the pain. | Worse this morning.
  sweating:
    answer: I'm in a cold sweat. | Clammy all over.
    onset: Since the pain. | This morning.
  appetite:
    answer: I couldn't eat now. I was eating well until today. | Nothing now. Fine before.
    onset: Only today. | Since the pain.
  colour-change:
    answer: My neighbour said I was white as chalk. | Very pale, she said.
    onset: This morning. | When it started.
  fatigue:
    answer: I feel so ill. I was fine yesterday. | Dreadful, since this morning.
    onset: Only today. | Since the pain.

answers:
  complaint: It's my tummy. Oh, it's terrible. Please. | This pain in my tummy.
  tell-more: They keep saying it's a bug. It isn't a bug. Something's very wrong. | I know something's badly wrong.
  ideas: Something's burst, I think. | I don't know. Something inside.
  concerns: I think I'm going to die. | I'm frightened I'm dying.
  expectations: Do whatever you have to. An operation, anything. | Anything that stops it.
  impact: I can't stand. Yesterday I was digging the garden. | I can't do a thing.
  vomit-content: I brought up my breakfast. Nothing green. | Just toast and tea.
  haematemesis: No blood when I was sick. | None in the sick.
  fever: No fever. | I've not been hot.
  bloating: No, I'm not swollen. | Not bloated.
  back-pain: No, not my back. | No back pain.
  chest-pain: No, not my chest. | No chest pain.
  breathlessness: I'm only panting with the pain. | Not short of breath as such.
  fainting: No, I didn't pass out. | No faint.
  weight-change: My weight's the same. | I've not lost any.
  urinary: My water's been normal. | No trouble there.
  calf-pain: No pain in my legs. | My legs are fine.
  weakness: No, my arms and legs work. | No weakness.
  sick-contacts: Nobody else is ill. I've not been near anyone poorly. | Nobody else is ill.
  recent-food: Toast at eight. My own soup last night. Nothing off. | Only toast today.
  fluid-intake: One cup of tea at eight. Nothing since. | Nothing since breakfast.
  medical-history: An irregular heartbeat. Blood pressure. A mini-stroke, three years ago. | The irregular heart, blood pressure and a mini-stroke.
  heart-history: My heartbeat's irregular. Six years now. And I had a mini-stroke, three years ago. | An irregular heart, and one mini-stroke.
  clot-history: They said my mini-stroke was a little clot. None in my legs or lungs. | Only the mini-stroke.
  blood-pressure: My blood pressure's high. I take a tablet. | It's treated.
  surgery: No operations. Only a tooth out, three weeks ago. | Just the tooth.
  mouth: I had a back tooth out three weeks ago. It's healed. | Only that tooth.
  admissions: One night, for the mini-stroke. | Just for the mini-stroke.
  previous-care: Only the ambulance crew today. | Nobody else.
  medication: Bisoprolol and ramipril. There was apixaban, but I've not had that for three weeks. | Bisoprolol, ramipril, and the apixaban I stopped.
  blood-thinners: I'm meant to take apixaban. I stopped it to have a tooth out, three weeks ago. Nobody said to start again. | No apixaban for three weeks.
  medication-changes: I stopped my apixaban for the dentist, three weeks ago. I never went back on it. | Only stopping the apixaban.
  adherence: I take them all, except the apixaban. I left that off three weeks ago, for the dentist. | All but the apixaban.
  antibiotics: No antibiotics. The dentist didn't give any. | None.
  anti-inflammatories: No ibuprofen. I'm not allowed it. | None.
  allergies: No allergies. | None.
  family-history: My mother died of a stroke. | Just my mother's stroke.
  smoking: I never smoked. | Never.
  alcohol: A vodka at Christmas. That's all. | Hardly ever.
  recreational-drugs: No drugs. Goodness. | Never.
  diet: Plain cooking. I eat well. | Ordinary food.
  occupation: Retired. I was a seamstress. | I made dresses.
  living-situation: On my own. I'm widowed. | I live alone.
  support: I do everything myself. My son's on his way. | I need no help, usually.
  exercise-tolerance: I walk a mile to the shops, usually. | A mile, most days.
  obstetric-history: Two boys. Normal births. | Two children.
  travel: I've not been away. | No travel.
  immunisation: I've had my jabs. | All of them.
  sexual-history: Nobody since my husband. | No one.
  driving: I don't drive. | Never have.

findings:
  abrupt:
    label: Abrupt onset
    weight: 2
    topics: [abdominal-pain.onset-speed, abdominal-pain.trigger]
    tells: [all at once]
    why: Instant pain means that something has blocked, burst or twisted.
    question: Did the pain start suddenly or gradually?
    nudge: Ask how quickly the pain reached its peak.
    direction: Speed of onset separates mechanical and vascular causes from infection.
  extreme:
    label: Extreme pain despite an opioid
    weight: 2
    topics: [abdominal-pain.severity, abdominal-pain.relieving, abdominal-pain.treatments-tried]
    tells: [morphine]
    why: Pain out of proportion to the signs is the hallmark of ischaemic bowel.
    question: How bad is the pain out of ten?
    nudge: Measure the pain, and ask what has helped so far.
    direction: You will want to set its severity against what you find on examination.
  emptying:
    label: Forceful gut emptying at the onset
    weight: 1
    topics: [diarrhoea, bowel-habit]
    tells: [emptied out]
    why: Ischaemic bowel contracts violently at first, which is easily mistaken for gastroenteritis.
    question: Have you had any diarrhoea?
    nudge: Ask what her bowels have done today, and when.
    direction: The timing will test the triage label.
  bleeding:
    label: A little dark blood in the stool
    weight: 1
    topics: [blood-in-stool, stool-appearance]
    tells: [dark red]
    why: The mucosa is the first layer to die, and bleeds as it does.
    question: Has there been any blood in your stool?
    nudge: Ask what she saw in the toilet.
    direction: It may show that the lining of the gut is damaged.
  rhythm:
    label: Known irregular heartbeat
    weight: 3
    topics: [medical-history, heart-history, palpitations]
    tells: [irregular]
    why: Atrial fibrillation is the usual source of a mesenteric embolus.
    question: Do you have any heart problems?
    nudge: Her past history outside the abdomen matters. Ask about her heart.
    direction: The cause of an abdominal emergency may lie in another organ.
  stopped:
    label: Anticoagulant stopped three weeks ago
    weight: 3
    topics: [blood-thinners, medication, medication-changes, adherence]
    tells: [apixaban]
    why: She has been unprotected for long enough to form an atrial thrombus.
    question: Have any of your medicines changed recently?
    nudge: Go through what she is prescribed and what she really takes.
    direction: Medicines that are started or missed can both cause an emergency.
  earlier-embolus:
    label: Previous transient ischaemic attack
    weight: 1
    topics: [medical-history, heart-history, clot-history, admissions]
    tells: [mini-stroke]
    why: One embolic event makes another much more likely.
    question: Have you ever had a blood clot?
    nudge: Ask about earlier hospital stays, and any trouble with her circulation.
    direction: Illnesses tend to repeat their mechanism in new places.
  no-contacts:
    label: No ill contacts
    weight: 1
    topics: [sick-contacts]
    tells: [nobody else is ill]
    why: Nothing supports the triage label of gastroenteritis.
    question: Has anyone around you been unwell?
    nudge: Test the triage label by asking about the people around her.
    direction: An inherited diagnosis should have to earn its place.

examination:
  abdominal:
    finding: Soft and not distended, with only slight central tenderness despite her distress. No guarding, hernia or pulsatile mass. Bowel sounds are sparse.
    required: The mismatch between pain and signs is the key observation.
    nudge: Feel her abdomen, and compare what you find with how she looks.
  cardiovascular:
    finding: Pulse about 118 and irregularly irregular. JVP not raised. No murmur or oedema.
    required: It reveals the source of an embolus.
    nudge: Take her pulse for long enough to judge its rhythm.
  general:
    finding: Pale, clammy and writhing, in severe distress. Well nourished. No jaundice.
  hydration:
    finding: Tongue slightly dry. Cool hands, with capillary refill of 3 seconds.
  rectal:
    finding: With a chaperone. A smear of loose stool with dark blood. No mass.
  respiratory:
    finding: Deep, rapid breathing. The chest is clear.
  mental-state:
    finding: Terrified and distracted by pain, but coherent and able to make decisions.
  gait:
    finding: She is in too much pain to stand. Finger-nose testing is accurate.

values: {white-cells: 19.4, haemoglobin: 149, crp: 18, lactate: 4.8, bicarbonate: 15, pco2: 4.0, amylase: 168, lipase: 92, urea: 8.4, creatinine: 92, potassium: 4.7, phosphate: 1.6, glucose: 8.6, d-dimer: 3400, ldh: 390, nt-probnp: 1100, troponin: 16, faecal-haemoglobin: 200}

tests:
  ct-mesenteric-angiogram:
    essential: Arterial-phase CT shows the occlusion and the state of the bowel, and must not wait for blood results.
    alternatives: [ct-abdomen-pelvis]
    nudge: She needs an urgent contrast scan, timed to show the vessels.
    report: A filling defect blocks the superior mesenteric artery 5 cm from its origin. The distal jejunum and ileum enhance poorly. No gas in the bowel wall or portal vein, and no perforation.
  vbg:
    essential: A lactic acidosis supports the diagnosis, though a normal lactate would not exclude it.
    alternatives: [lactate, abg]
    nudge: Find out in minutes why she is breathing so fast.
  ecg:
    essential: It confirms the rhythm and excludes an infarct.
    nudge: Record the rhythm behind that fast pulse.
    report: An irregularly irregular narrow-complex rhythm at about 118, with no P waves. No ST elevation.
    picture: {rhythm: atrial-fibrillation}
  group-and-save:
    essential: She is going to theatre.
    alternatives: [crossmatch]
    nudge: Send the sample that theatre will ask for.
  ct-abdomen-pelvis:
    reasonable: Contrast CT usually shows it, though an arterial phase is best.
    report: Long loops of small bowel enhance poorly. Contrast stops abruptly in the superior mesenteric artery. No free gas or aneurysm.
  ct-aorta:
    reasonable: It excludes an aortic catastrophe and shows the branches.
    report: Normal aorta. The superior mesenteric artery is blocked 5 cm from its origin.
    picture: none
  echocardiogram:
    reasonable: It looks for the source, after surgery.
    report: A dilated left atrium and an irregular rhythm. Good ventricular function, with no vegetation.
  transoesophageal-echo:
    inappropriate: It would delay surgery and change nothing today.
    report: Thrombus in the left atrial appendage.
  ambulatory-ecg:
    inappropriate: The resting ECG shows the rhythm.
    report: Atrial fibrillation throughout.
  laparoscopy:
    reasonable: Direct inspection shows whether the bowel is viable.
    report: A long length of small bowel is pale and dusky, with no pulsation in its mesentery.
  abdominal-xray:
    inappropriate: It is normal until the bowel is dead, and falsely reassures.
  colonoscopy:
    inappropriate: It cannot reach the affected bowel and wastes the hours that matter.
    report: Not performed, because she is too unwell.
reasonableTests: [amylase, lipase, troponin, chest-xray, blood-cultures, abg, crossmatch, ultrasound-aorta, fast-scan, d-dimer, ldh, bnp, fibrinogen, stool-culture]

diagnosis:
  title: Acute mesenteric ischaemia
  code: K55.0
  synonyms: [mesenteric ischaemia, ischaemic bowel, bowel ischaemia, intestinal ischaemia, mesenteric infarction, mesenteric embolism, SMA embolus, SMA occlusion, superior mesenteric artery embolism, bowel infarction, ischaemic gut]
  giveaways: [mesenteric, ischaemic, embolus]
  for:
    finding.abrupt: Abrupt, extreme pain
    finding.stopped: Atrial fibrillation without anticoagulation
    exam.abdominal: A soft abdomen despite the pain
    test.ct-mesenteric-angiogram: Occluded superior mesenteric artery

rivals:
  - title: Gastroenteritis
    for: {finding.emptying: Vomiting and loose stool}
    against: {finding.extreme: Far too much pain, finding.no-contacts: No contacts, test.vbg: Lactic acidosis}
  - title: Ruptured abdominal aortic aneurysm
    for: {finding.abrupt: Sudden severe pain at 79}
    against: {exam.abdominal: No pulsatile mass, answer.back-pain: No back pain}
  - title: Acute pancreatitis
    for: {test.amylase: Slightly raised amylase}
    against: {finding.abrupt: Instant onset, exam.abdominal: Barely tender}

management:
  actions:
    revascularise:
      label: Restore the blood supply as an emergency
      weight: 3
      wordings: [embolectomy, revascularisation, thrombectomy, vascular surgery, endovascular, interventional radiology]
    laparotomy:
      label: Inspect the bowel and resect what is dead
      weight: 3
      wordings: [laparotomy, bowel resection, emergency surgery, emergency theatre, resect]
    heparin:
      label: Start intravenous heparin
      weight: 2
      wordings: [heparin, UFH, subcutaneous LMWH, anticoagulate, anticoagulation]
    antibiotics:
      label: Give broad-spectrum antibiotics
      weight: 2
      wordings: [antibiotics, piperacillin, Tazocin, co-amoxiclav, metronidazole]
    resuscitate:
      label: Give fluids and keep her fasted
      weight: 1
      wordings: [IV fluids, fluid resuscitation, crystalloid, nil by mouth, NBM]
    analgesia:
      label: Titrate intravenous opioid
      weight: 1
      wordings: [morphine, fentanyl, opioid, analgesia]
    critical-care:
      label: Involve anaesthetics and critical care
      weight: 1
      wordings: [critical care, ICU, ITU, anaesthetist, HDU]
  harmful:
    delay:
      label: Waiting to see
      penalty: 3
      why: The bowel dies within hours.
      wordings: [observe overnight, watch and wait, send home, loperamide]
    digoxin:
      label: Giving digoxin
      penalty: 1
      why: It constricts the gut's vessels, and her rate is a response to the illness.
      wordings: [digoxin, digitalise]
  modelPlan: Call the general and vascular surgeons now for emergency laparotomy, embolectomy and resection of any dead bowel. Keep nil by mouth, with IV fluids and titrated fentanyl. Start IV unfractionated heparin and piperacillin-tazobactam. Involve the anaesthetist and critical care, and discuss the risks with her and her son. Restart long-term anticoagulation afterwards.

hints:
  thinking:
    - needs: []
      leadsTo: finding.abrupt
      text: Set the triage label aside. Infections build up, so find out how this began.
    - needs: [finding.abrupt]
      leadsTo: finding.rhythm
      text: Instant pain means a block, a burst or a twist. Look in her past for something that would favour one.
    - needs: [finding.rhythm]
      leadsTo: finding.stopped
      text: That heartbeat carries a risk which is normally guarded against. Check that the guard is in place.
    - needs: [finding.extreme, exam.abdominal]
      leadsTo: test.vbg
      text: Great pain with little to feel means that the peritoneum is not yet involved. Look for chemical evidence of suffering tissue.
  historyDone: Her heart has sent something to her brain once, and she is now unprotected. Think where else it could go.
  examinationDone: The abdomen is far quieter than the patient. Treat that gap as a sign, and link it to her pulse.
  investigationsDone: Some tissue is working without oxygen. The tracing shows where the cause came from, and the scan where it stopped.

teaching: Sudden severe abdominal pain with a soft abdomen, in someone with atrial fibrillation, is mesenteric embolism until CT angiography says otherwise. Early vomiting and diarrhoea mimic gastroenteritis. Peritonism and a high lactate come late, so do not wait for either. Give fluids, heparin and antibiotics while arranging revascularisation. Whenever an anticoagulant is paused, say when to restart it.

format: 1
id: norman-delgado
title: Bad pain in my back and side
specialty: Emergency medicine
difficulty: 3
presentation: loin-pain
hintPool: 5

patient: {name: Norman Delgado, age: 75, sex: male, manner: stoical}
setting: Emergency department, 09:50
briefing: His wife drove him in with pain in his left side. Triage has written "query renal colic" and put him in a chair.
vitals: {heartRate: 88, bloodPressure: 98/62, respiratoryRate: 22, oxygenSaturation: 96, temperature: 36.1}

topics:
  past-stones:
    name: Earlier kidney stones
    examples: [Have you had kidney stones before?, Have you ever had renal colic?, Any history of stones?]

symptoms:
  flank-pain:
    answer: It's my left side, and the back. It's fairly bad. | The left side and my back.
    onset: About eight this morning. | Two hours ago.
    onset-speed: All at once. One moment I was fine, and the next I wasn't. | All at once.
    trigger: I was only filling the kettle. | Standing in the kitchen.
    site: The small of my back and round the left side. | Left loin and back.
    radiation: Down towards the left groin, and through to my middle. | To the groin and the belly.
    character: Deep. Like something's given way inside. | A deep, tearing sort of ache.
    severity: I'd say eight. I don't generally complain. | Eight out of ten.
    timing: It's not let up once. It doesn't come and go. | It's not let up.
    progression: It eased a shade after the first minutes, and now it's building again. | It's building again.
    aggravating: Nothing in particular. | Nothing changes it.
    relieving: Nothing. I'd rather lie still. | Not a thing.
    positional: It's the same however I sit. | Position makes no odds.
    treatments-tried: Two paracetamol. No use. | Only paracetamol.
    previous-episodes: Never. I've had no kidney stones in my life. | Never, and no kidney stones.
  back-pain:
    answer: Yes, low in the back, and to the left. It's not like lumbago. | Low down, on the left.
    onset: Since eight. I'd had a niggle there for a week. | This morning, after a week's niggle.
    severity: Eight out of ten. | Bad.
  abdominal-pain:
    answer: It's come through to my belly now, round the navel. | Around the navel too.
    onset: The last hour. | About an hour.
    character: A deep, full ache. | Deep and heavy.
  fainting:
    answer: I did pass out for a moment when it came on. I woke on the kitchen floor. I didn't mention it at the desk. | I passed out, briefly.
    onset: Just as the pain began. | At eight.
    timing: Half a minute, my wife says. | Only the once.
  dizziness:
    answer: I go swimmy if I sit up straight. | Swimmy when I'm upright.
    onset: Since the pain. | Two hours.
  sweating:
    answer: I've been in a cold sweat. | A cold sweat.
    onset: Since it began. | This morning.
  colour-change:
    answer: My wife says I've gone grey. | Grey, I'm told.
    onset: This morning. | Since eight.
  nausea-vomiting:
    answer: I feel a bit sick. I haven't been. | Only queasy.
    onset: Since the pain. | This morning.
  calf-pain:
    answer: My calves cramp if I walk up a hill. Nothing today. | Only on hills.
    onset: A couple of years. | Two years.

answers:
  complaint: I've a bad pain in my back and side. I expect it'll pass. | It's my back and my side.
  tell-more: I don't feel too clever, to be honest. But there's others waiting. | I'm not quite myself.
  ideas: The nurse said a stone. I thought I'd put my back out. | A stone, they tell me.
  concerns: I've a queer feeling that this is serious. Don't tell my wife. | That something's badly wrong.
  expectations: Something for the pain, and perhaps a lie down. | I'd like to lie down.
  impact: I could barely get to the car. | It's knocked me flat.
  urinary: My waterworks were normal first thing. I've not been since. | No trouble there.
  haematuria: I've seen no blood in my water. | None.
  dysuria: It doesn't burn. | No stinging.
  fever: No fever. I feel cold, if anything. | Not feverish.
  chest-pain: Nothing in my chest, or between the shoulders. | No chest pain.
  breathlessness: I'm not short of breath, exactly. | Not really.
  blood-in-stool: No blood, and nothing black. | My motions are normal.
  weakness: My legs work. | No weakness.
  numbness: No numbness. | I can feel my feet.
  testicular: Nothing wrong down there. | No swelling or tenderness.
  lumps: I've felt a sort of heartbeat in my belly, in the bath. I thought everyone had that. | Only a heartbeat in my belly.
  injury: I've not hurt myself or lifted anything. | No injury.
  thirst: I am very thirsty, now you say. | Quite dry.
  fatigue: I feel weak this morning. I was fine yesterday. | Only today.
  exercise-tolerance: I can do half a mile on the flat, as a rule. | Half a mile.
  medical-history: High blood pressure, and cholesterol. | Blood pressure and cholesterol.
  blood-pressure: My blood pressure runs high. About 160, even on the tablets. | It's about 160, usually.
  cholesterol: I take a statin for cholesterol. | It's treated.
  heart-history: I've had no heart attack or stroke. | None.
  surgery: No operations. | None.
  previous-care: They invited me for a tummy scan at sixty-five. I never went. | I never went for that scan.
  medication: Bisoprolol, amlodipine and atorvastatin. I had them at seven. | Bisoprolol and two others.
  blood-thinners: No blood thinners. | None.
  allergies: No allergies. | None.
  family-history: My brother dropped dead at seventy. A burst blood vessel in his stomach, they said. | My brother died of a burst vessel.
  smoking: I smoked thirty a day for fifty years. I'm down to ten. | Thirty a day, most of my life.
  alcohol: A bottle of stout on a Saturday. | One a week.
  recreational-drugs: No drugs. | Never.
  occupation: Retired. I was a printer. | I was in the print trade.
  living-situation: I live with my wife, in a terrace. | With my wife.
  support: I do everything for myself, garden included. | I'm independent.
  recent-food: Nothing since supper. I never got my tea. | Not since last night.
  diet: Meat and two veg. | Plain food.
  travel: I've not been away. | No travel.
  immunisation: I've had my jabs. | Up to date.
  driving: I drive, but not today. | Yes, normally.
  sexual-history: Only my wife. | Just her.
  past-stones: I've had no kidney stones in my life. | No kidney stones, ever.

findings:
  sudden:
    label: Began in an instant
    weight: 2
    topics: [flank-pain.onset-speed]
    tells: [all at once]
    why: Instant pain means that something has torn, burst or blocked.
    question: Did the pain come on suddenly or gradually?
    nudge: Ask how quickly it began.
    direction: The speed of onset points to the kind of structure involved.
  constant:
    label: Constant, not colicky
    weight: 1
    topics: [flank-pain.timing]
    tells: [not let up]
    why: Unremitting pain should make you doubt the label of colic.
    question: Is the pain constant, or does it come and go?
    nudge: Check whether the pain's pattern fits the triage note.
    direction: A label is only as good as the story behind it.
  syncope:
    label: Fainted at the onset
    weight: 3
    topics: [fainting]
    tells: [pass out, passed out]
    why: Back or abdominal pain with collapse is a rupture until shown otherwise.
    question: Have you fainted or blacked out?
    nudge: Ask whether he has stayed conscious throughout.
    direction: What happened as the pain began shows how much it disturbed his circulation.
  first:
    label: No previous stones
    weight: 1
    topics: [flank-pain.previous-episodes, past-stones]
    tells: [kidney stones]
    why: A first attack of renal colic at 75 is rare.
    question: Have you had this pain before?
    nudge: Ask whether he has ever had the same.
    direction: Some conditions seldom make their first appearance in old age.
  baseline:
    label: His usual systolic pressure is 160
    weight: 2
    topics: [blood-pressure]
    tells: ["160"]
    why: For him, 98 is shock. Colic would have raised it.
    question: What is your blood pressure usually like?
    nudge: Find out what his blood pressure normally is.
    direction: A reading can only be judged against his own.
  blocker:
    label: Takes a beta blocker
    weight: 2
    topics: [medication]
    tells: [bisoprolol]
    why: It hides the tachycardia of haemorrhage.
    question: What medicines do you take?
    nudge: Go through his tablets.
    direction: Medicines can make observations look better than they are.
  smoking:
    label: A lifelong heavy smoker
    weight: 1
    topics: [smoking]
    tells: [thirty a day]
    why: Smoking is the strongest risk factor.
    question: Do you smoke?
    nudge: Ask about smoking.
    direction: His habits tell you about the state of his vessels.
  brother:
    label: His brother died of a burst vessel
    weight: 2
    topics: [family-history]
    tells: [burst]
    why: Brothers of affected men are at several times the usual risk.
    question: Do any illnesses run in your family?
    nudge: Ask about his brothers and sisters.
    direction: A relative's story can foreshadow his.

examination:
  abdominal:
    finding: A tender mass above the umbilicus pushes your hands apart with each beat. The left flank is full and tender. No guarding or bruising.
    required: An expansile mass makes the diagnosis at the bedside.
    nudge: Lay him flat and palpate deeply in the midline, with both hands.
  hydration:
    finding: Cold, clammy hands and mottled knees. Capillary refill 4 seconds.
    required: He is shocked, despite his pulse rate.
    nudge: Feel his hands and time the refill.
  legs:
    finding: Both femoral pulses are weak but equal. Foot pulses cannot be felt. Both feet are cool, with normal movement and sensation.
    required: The pulses matter for diagnosis and for access.
    nudge: Feel the pulses in his groins and feet.
  general: {finding: Grey and sweating. He lies very still. Tar-stained fingers.}
  cardiovascular: {finding: Pulse 88 and thready but equal in both arms. JVP not visible. Heart sounds normal.}
  skin: {finding: Pale and clammy with mottling over the knees. No flank bruising.}
  gait: {finding: He nearly faints on sitting up and is not asked to walk.}

values: {haemoglobin: 108, white-cells: 13.2, lactate: 4.4, creatinine: 132, urea: 8.6, d-dimer: 6200, troponin: 19, glucose: 8.4, abpi-right: 0.7, abpi-left: 0.7, carboxyhaemoglobin: 4}

tests:
  ultrasound-aorta:
    essential: A bedside scan confirms an aneurysm in a minute, though it cannot show the leak.
    alternatives: [ct-aorta, fast-scan, ultrasound-abdomen, ct-abdomen-pelvis]
    nudge: Bring the ultrasound machine to him, and look in the midline.
    report: The aorta measures 7.8 cm below the renal arteries, with thrombus lining its wall.
    picture: {diameter: 7.8}
  crossmatch:
    essential: He will need a large amount of blood very soon.
    alternatives: [group-and-save]
    nudge: Warn the blood bank.
  vbg:
    essential: The lactate shows the depth of shock within minutes.
    alternatives: [lactate, abg]
    nudge: A quick gas will show how well he is really perfused.
  ct-aorta:
    reasonable: While he is conscious, it plans the repair, with the surgeon's agreement.
    report: A 7.8 cm infrarenal dilatation of the aorta, with a large left retroperitoneal haematoma. The thoracic aorta is normal.
    picture: none
  ct-abdomen-pelvis:
    reasonable: It shows the leak.
    report: The infrarenal aorta measures 7.8 cm, and blood tracks from it into the left retroperitoneum.
  ultrasound-abdomen:
    reasonable: It shows the aorta, if done at the bedside.
    report: The aorta measures 7.8 cm. No gallstones or hydronephrosis.
    picture: none
  fast-scan:
    reasonable: It is quick, but cannot see behind the peritoneum.
    report: No free fluid. The aorta is noted to be nearly 8 cm wide.
  urinalysis:
    reasonable: It is often done, and often misleads.
    report: Blood 1+. Leucocytes and nitrites negative.
  lying-standing-bp:
    inappropriate: He is already shocked, and standing him up is unsafe.
    report: Abandoned. The pressure falls to 72/40 on sitting up.
  ct-kub:
    inappropriate: It sends a shocked man away to look for the wrong thing.
    report: No stone. The aorta is 7.8 cm wide, with dense fluid in the left retroperitoneum.
    picture: none
  abdominal-xray:
    inappropriate: It wastes time and excludes nothing.
    report: A curved rim of calcium to the left of the spine. The left psoas outline is lost.
    picture: none
  ct-mesenteric-angiogram:
    reasonable: It shows the aorta as well as the gut's vessels.
    report: The mesenteric vessels are patent. The infrarenal aorta measures 7.8 cm, with a large left retroperitoneal haematoma.
  ct-urogram:
    inappropriate: It sends a shocked man away to look for the wrong thing.
    report: No stone. The aorta measures 7.8 cm, and a large haematoma displaces the left kidney.
  mri-spine:
    inappropriate: A shocked man cannot lie unwatched in a scanner.
    report: No compression of the cord or roots. In front of the spine the aorta is nearly 8 cm wide, with fluid beside it.
  spine-xray:
    inappropriate: It wastes time and excludes nothing.
    report: No fracture. A wide, curved rim of calcium lies in front of the lumbar spine.
    picture: none
  arterial-duplex:
    inappropriate: His legs are not the emergency.
    report: Damped flow in both legs, with calcified femoral arteries.
reasonableTests: [group-and-save, fibrinogen, amylase, lipase, troponin, chest-xray, d-dimer, blood-cultures, urine-culture, bladder-scan, echocardiogram]

diagnosis:
  title: Ruptured abdominal aortic aneurysm
  code: I71.3
  synonyms: [ruptured AAA, leaking AAA, AAA, abdominal aortic aneurysm, ruptured aortic aneurysm, leaking aortic aneurysm, triple A, rAAA]
  giveaways: [aneurysm, aorta, aortic, rupture]
  for:
    finding.syncope: Pain with collapse
    finding.baseline: Relative hypotension
    exam.abdominal: An expansile mass
    test.ultrasound-aorta: A 7.8 cm aorta

rivals:
  - title: Ureteric stone
    for: {answer.flank-pain.radiation: Loin to groin pain, test.urinalysis: A trace of blood}
    against: {finding.first: A first attack at 75, exam.hydration: Shock}
  - title: Aortic dissection
    for: {finding.sudden: Instant back pain}
    against: {answer.chest-pain: No chest pain, exam.abdominal: An expansile mass}
  - title: Acute pancreatitis
    for: {answer.abdominal-pain: Abdominal and back pain}
    against: {finding.syncope: Collapse at the very onset, test.amylase: Normal amylase}

management:
  actions:
    vascular:
      label: Call the vascular surgeon now
      weight: 3
      wordings: [vascular surgeon, vascular surgery, vascular team, vascular referral, call vascular]
    repair:
      label: Emergency repair
      weight: 3
      wordings: [EVAR, open repair, endovascular repair, emergency repair, theatre, emergency surgery]
    permissive:
      label: Accept a low pressure while he is conscious
      weight: 3
      wordings: [permissive hypotension, hypotensive resuscitation, restrictive fluids, cautious fluids, target systolic]
    blood:
      label: Activate the major haemorrhage protocol
      weight: 2
      wordings: [major haemorrhage, massive transfusion, crossmatch, blood products, O negative]
    access:
      label: Move to resuscitation with two large cannulae
      weight: 1
      wordings: [large-bore, wide-bore, IV access, resus]
    analgesia:
      label: Titrate an opioid
      weight: 1
      wordings: [morphine, fentanyl, analgesia, pain relief]
  harmful:
    flood:
      label: Pouring in fluid to normalise the pressure
      penalty: 2
      why: It dislodges the clot that is keeping him alive.
      wordings: [aggressive fluids, aggressive fluid resuscitation, 2 litres saline]
    nsaid:
      label: Treating it as colic with an NSAID
      penalty: 2
      why: It harms platelets and kidneys, and wastes his only chance.
      wordings: [diclofenac, NSAID, tamsulosin]
    lysis:
      label: Giving an antithrombotic
      penalty: 3
      why: He is bleeding.
      wordings: [thrombolysis, LMWH, apixaban]
  modelPlan: Move to resus with two large-bore cannulae. Call the vascular surgeon and anaesthetist now, and activate the major haemorrhage protocol. Permissive hypotension, giving blood only to keep him conscious. Small doses of IV morphine. Emergency repair by EVAR or open surgery, with CT on the way only if the surgeon wishes. Speak honestly to him and his wife.

hints:
  thinking:
    - needs: []
      leadsTo: finding.baseline
      text: Severe pain should push the blood pressure up. Look at his, and ask what it usually is.
    - needs: [finding.baseline]
      leadsTo: finding.blocker
      text: That is a large fall, yet his pulse has hardly risen. Find out whether something is holding it down.
    - needs: [finding.syncope]
      leadsTo: exam.abdominal
      text: Pain with a collapse suggests blood leaving the circulation. Put your hands where it could be hiding.
  historyDone: Instant pain, a collapse and a pressure far below his own. Think what lies beside the left ureter.
  examinationDone: A mass that moves your hands apart, and not merely upwards, is itself filling with each beat.
  investigationsDone: The normal width is under three centimetres. With that lactate, the next step is a telephone call.

teaching: First-time renal colic over sixty is a ruptured aneurysm until the aorta has been seen. Collapse, a pressure low for that patient and cold skin matter more than the pulse, which a beta blocker can hide. Blood on the dipstick does not prove a stone. Scan at the bedside, call the surgeon, and give only enough blood or fluid to keep him conscious.

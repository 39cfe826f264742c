format: 1
id: agnes-rosario
title: A fall at home
specialty: Care of the elderly
difficulty: 1
presentation: falls
hintPool: 3

patient: {name: Agnes Rosario, age: 86, sex: female, manner: in-pain}
setting: Emergency department, 09:20
briefing: Brought in by ambulance after a fall at home. She is alert, under several blankets, and has had only paracetamol.
vitals: {heartRate: 94, bloodPressure: 142/78, respiratoryRate: 18, oxygenSaturation: 96, temperature: 36.0}

topics:
  time-on-floor:
    name: Time on the floor
    examples: [How long were you on the floor?, How long were you lying there?, Could you get up?, Who found you?, How did you get help?]
  broken-bones:
    name: Earlier broken bones
    examples: [Have you broken any bones before?, Any previous fractures?, Have you ever broken a bone?]
  walking-aid:
    name: Walking aids
    examples: [Do you use a walking aid?, Do you use a stick or a frame?, Do you walk with a stick?, How do you normally get around?, What is your mobility usually like?]

symptoms:
  joint-pain:
    answer: Oh, yes. It's my leg. Please don't move it. | My leg hurts dreadfully.
    onset: Since I fell. About three this morning. | From the moment I fell.
    onset-speed: Straight away, as I landed. | At once.
    trigger: I caught my slipper on the rug, going to the toilet. Came down on my side. | I tripped on the rug.
    site: The left hip. Deep in the groin. | In my left groin.
    radiation: Down the thigh, towards the knee. | Into the thigh.
    character: A deep ache. Then a stab if it's moved. | Aching, and sharp when I move.
    severity: Nine out of ten if I move. Five if I'm still. | Nine, when it's moved.
    timing: All the time. | It never stops.
    progression: No better. The ambulance ride was awful. | Just the same.
    aggravating: Any movement. Even the blanket. | The least movement.
    relieving: Lying quite still. | Keeping still.
    treatments-tried: They gave me paracetamol. It's not enough. | Only paracetamol.
    previous-episodes: No. That leg never hurt before I fell. | It was fine before.
  movement:
    answer: I can't stand on it. I can't even lift it off the bed. | I can't stand, or lift it.
    onset: Since I fell. | From the fall.
  calf-pain:
    answer: Not the calf. It's up in the groin and thigh. | Higher up, in the groin.
    onset: Since the fall. | Early this morning.
  local-swelling:
    answer: It feels bruised on that side. And the foot's lying funny. | A bruise, I think.
    onset: Since the fall. | This morning.
  thirst:
    answer: I'm parched. | Very dry.
    onset: Since the night. | Some hours.

answers:
  complaint: I've had a fall, dear. My leg hurts terribly. | I fell, and I've hurt my leg.
  tell-more: So silly of me. And now all this fuss. Oh, it does hurt. | I feel such a fool.
  ideas: I'm hoping it's only bruised. | Badly bruised, I hope.
  concerns: Don't let them put me in a home. And who'll feed my cat? | That I won't get home again.
  expectations: Something for the pain. Then get me walking. | To be back on my feet.
  impact: I can't do a thing. Not even sit up. | I'm quite helpless.
  injury: I tripped on the rug and landed on my left side. I didn't hit my head. I lay there five hours, till my neighbour came. | The rug tripped me. Five hours on the floor, but my head wasn't hit.
  immobility: I was five hours on the floor. Before that I was up and about. | Only those five hours.
  fainting: I didn't black out. I remember all of it. | I remember all of it.
  dizziness: I wasn't dizzy. I remember all of it quite clearly. | Not giddy at all.
  chest-pain: No chest pain. | None.
  palpitations: No palpitations. | My heart felt normal.
  breathlessness: I'm not short of breath. | Breathing's fine.
  headache: My head's fine. | No headache.
  neck-stiffness: My neck doesn't hurt. | No neck pain.
  back-pain: My back's all right. | No pain there.
  weakness: Nothing's weak. It's only the pain stops me. | No weakness.
  numbness: I can feel my foot. | No numbness.
  confusion: I'm not muddled. It's Thursday. | My head's clear.
  memory: My memory's good. | No trouble.
  balance: I'm fairly steady as a rule. No other falls this year. | Usually steady enough.
  vision: My eyes are due a test. I hadn't put the light on. | Not bad, with glasses.
  fever: No fever. I got very cold. | Only cold.
  cough: No cough. | None.
  urinary: No stinging. I'm up once a night. | Nothing new.
  urinary-frequency: Once a night, as always. | No more than usual.
  incontinence: I had an accident on the floor. I couldn't help it. Never usually. | Only last night.
  weight-change: I've always been slight. No change. | The same.
  sleep: I sleep well as a rule, with my zopiclone. Not a wink since the fall. | Well enough, with the zopiclone.
  fluid-intake: Nothing since my cocoa at nine. | Not since last night.
  recent-food: Supper at six last night. Nothing since but cocoa. | Six o'clock yesterday.
  exercise-tolerance: I walk to the shops every day, with one stick. Half a mile. | To the shops, with my stick.
  support: I do everything myself, and walk to the shops with a stick. My neighbour has a key. | I manage alone, even the shops.
  exercise: I walk to the shops daily, with my stick. | Just walking to the shops.
  medical-history: Blood pressure. And I broke my wrist four years ago, just slipping over. | Blood pressure, and a broken wrist once.
  admissions: Only casualty, when I broke my wrist. | Just for my wrist.
  blood-pressure: It's high. I've a tablet. | Treated.
  heart-history: No heart trouble. No strokes. | None.
  diabetes: I'm not diabetic. | No.
  cancer-history: I've never had cancer. | No.
  surgery: My womb out, at forty. The anaesthetic was fine. | A hysterectomy.
  periods: They stopped at forty, with the operation. | Long ago.
  contraception: I never had HRT. | No hormones.
  previous-care: I've never had a bone scan. | No tests lately.
  medication: Amlodipine. And zopiclone, to sleep. | Amlodipine and zopiclone.
  blood-thinners: Nothing to thin the blood. | No thinners.
  steroids: I've never had steroids. | No.
  supplements: No vitamins or calcium. | Nothing else.
  allergies: No allergies. | None.
  family-history: My mother went very bent, and broke bones. | Mother had brittle bones.
  smoking: I never smoked. | No.
  alcohol: A port at Christmas. | Hardly ever.
  recreational-drugs: No, dear. No drugs. | Never.
  occupation: I was a seamstress. | Long retired.
  living-situation: I live alone. A bungalow. Just me and the cat. | On my own.
  animals: One cat. It wasn't his fault. | Just my cat.
  diet: Small meals. I don't care for milk. | I don't eat a lot.
  obstetric-history: Two daughters. Both in Canada. | Two children.
  sexual-history: I'm a widow. | Nobody.
  driving: I never drove. | No.
  travel: I've not been anywhere. | No travel.
  immunisation: I've had my jabs. | All of them.
  time-on-floor: I couldn't get up. Five hours on the floor, till my neighbour came with her key. | Five hours I lay there, before my neighbour found me.
  broken-bones: I broke my wrist four years ago. Just slipping over. | Only my wrist, four years back.
  walking-aid: Just one stick, outdoors. I walk to the shops by myself every day. | A stick for the shops. Nothing indoors.

findings:
  groin:
    label: Pain in the left groin
    weight: 2
    topics: [joint-pain.site, calf-pain]
    tells: [groin]
    why: The hip joint is felt in the groin.
    question: Where exactly is the pain?
    nudge: Ask which part of the leg hurts.
    direction: The site tells you what to X-ray.
  cannot-stand:
    label: Cannot bear weight or lift the leg
    weight: 3
    topics: [movement]
    tells: [can't stand]
    why: An older person who cannot bear weight after a fall has a fracture until shown otherwise.
    question: Can you put any weight on the leg?
    nudge: Ask what she can do with the leg.
    direction: Function separates a bruise from something worse.
  trip:
    label: Tripped on a rug
    weight: 2
    topics: [injury, joint-pain.trigger]
    tells: [rug]
    why: A fracture after a fall from standing height is a fragility fracture.
    question: How did you fall?
    nudge: Get the story of the fall itself.
    direction: Every fall has a cause as well as a consequence.
  long-lie:
    label: Five hours on the floor
    weight: 2
    topics: [injury, immobility, time-on-floor]
    tells: [five hours]
    why: A long lie risks rhabdomyolysis, dehydration, hypothermia and pressure damage.
    question: How long were you on the floor?
    nudge: Ask about the fall, and what happened afterwards.
    direction: The wait for help can do harm of its own.
  no-syncope:
    label: Remembers the whole fall
    weight: 2
    topics: [fainting, dizziness]
    tells: [remember all]
    why: Syncope would need a cardiac assessment before the anaesthetic.
    question: Did you lose consciousness?
    nudge: Check whether she was conscious throughout.
    direction: A collapse and a stumble need different work-ups.
  baseline:
    label: Independent, walking outdoors with a stick
    weight: 2
    topics: [exercise-tolerance, support, exercise, walking-aid]
    tells: [shops]
    why: Her usual function guides the choice of operation and the goal of rehabilitation.
    question: How far can you normally walk?
    nudge: Find out how she managed before today.
    direction: The surgeon and the therapists will both ask you this.
  wrist:
    label: An earlier broken wrist
    weight: 1
    topics: [medical-history, admissions, broken-bones]
    tells: [wrist]
    why: It was a missed warning of osteoporosis.
    question: What medical problems have you had in the past?
    nudge: Ask about her past health and injuries.
    direction: Her past health bears on both the injury and its treatment.
  hypnotic:
    label: Takes zopiclone
    weight: 1
    topics: [medication, sleep]
    tells: [zopiclone]
    why: Hypnotics are a leading reversible cause of night-time falls.
    question: What medicines do you take?
    nudge: Go through her tablets.
    direction: Some cause falls, and others delay an operation.

examination:
  general: {finding: "Slight, alert and in pain. Weight 50 kg. No sign of head injury. Mild thoracic kyphosis."}
  joints:
    finding: The left leg is 2 cm short and lies turned outwards. The groin is tender, and gentle rolling is very painful. She cannot raise the leg. Knee, wrists and shoulders are uninjured.
    required: Shortening and external rotation indicate displacement.
    nudge: Turn back the blankets and compare how the two legs lie.
  legs:
    finding: Both feet are warm, with pulses, normal sensation and moving toes. The left leg is short and turned out. Calves soft.
    required: The circulation and nerves beyond any injury must be recorded.
    nudge: Check the pulses and feeling in her feet.
  cardiovascular:
    finding: Pulse 94, regular. Heart sounds normal, with no ejection murmur. No oedema.
    required: Aortic stenosis or an arrhythmia would explain a fall and alter the anaesthetic.
    nudge: The anaesthetist will want to know about her heart.
  hydration: {finding: Dry tongue and cool hands. Capillary refill 2 seconds.}
  skin: {finding: "A bruise over the left greater trochanter. Blanching redness of the sacrum and left heel, with the skin intact."}
  gait: {finding: She cannot stand. Finger-nose testing is accurate. No nystagmus.}
  limb-neurology: {finding: Pain prevents testing at the left hip and knee. Power and sensation are otherwise normal. Plantars downgoing.}
  spine: {finding: "Mild thoracic kyphosis. No tenderness in the neck or back. She cannot raise the left leg."}
  pelvic: {finding: "Not attempted, since she cannot move the left hip. She has had a hysterectomy."}
  abdominal: {finding: "Soft and not tender, with an old low transverse scar. No mass. Bladder not palpable. Bowel sounds normal."}

values: {haemoglobin: 116, white-cells: 11.4, urea: 9.2, creatinine: 80, creatine-kinase: 640, vitamin-d: 27, crp: 9, d-dimer: 2100}

tests:
  hip-xray:
    essential: It confirms the fracture and its site, which decides the operation.
    nudge: Get two views of the painful part.
    report: A displaced break runs across the bone below the left femoral head, inside the capsule, interrupting Shenton's line. The bones are thin. The pubic rami are intact.
    picture: {fracture: {side: left, site: neck}}
  fbc:
    essential: Anaemia must be found and corrected before surgery.
    nudge: Check her haemoglobin.
  urea-electrolytes:
    essential: She is dry after a long lie, and kidney function guides analgesia.
    nudge: See how her kidneys have fared overnight.
  ecg:
    essential: It looks for a cause of the fall and is needed before anaesthesia.
    nudge: Every older person who falls needs a heart tracing.
  group-and-save:
    essential: She may need blood around the operation.
    alternatives: [crossmatch]
    nudge: Send the sample that theatre will ask for.
  lying-standing-bp:
    reasonable: It belongs in her falls assessment, once she can stand.
    report: Lying 142/78. She cannot stand.
  mri-joint:
    inappropriate: It is for suspected fracture with normal films.
    report: A displaced intracapsular fracture of the left femur. No underlying lesion.
  dexa:
    inappropriate: It is not an emergency test, and at her age treatment can start without it.
    report: T-score -3.2 at the right hip.
  ct-head:
    inappropriate: She did not hit her head, remembers everything and takes no anticoagulant.
  ultrasound-pelvis:
    inappropriate: Her pain is in the hip, not the pelvic organs.
    report: The uterus has been removed. No pelvic mass or free fluid.
    picture: none
  knee-xray:
    reasonable: Her pain runs towards the knee.
    report: The left knee shows no fracture or effusion.
    picture: {side: left}
reasonableTests: [creatine-kinase, chest-xray, crossmatch, vitamin-d, delirium-screen, cognitive-test, bladder-scan, b12-folate, ferritin, troponin, urine-culture]

diagnosis:
  title: Fractured neck of femur
  code: S72.0
  synonyms: [hip fracture, neck of femur fracture, femoral neck fracture, NOF, NOF fracture, fractured NOF, intracapsular hip fracture, subcapital fracture, broken hip, fractured hip, proximal femoral fracture]
  giveaways: [femur, intracapsular]
  for:
    finding.groin: Groin pain after a fall
    finding.cannot-stand: Cannot bear weight
    exam.joints: Short and externally rotated
    test.hip-xray: A displaced intracapsular break

rivals:
  - title: Pubic ramus fracture
    for: {finding.groin: Groin pain after a fall}
    against: {exam.joints: The leg is short and rotated, test.hip-xray: Rami intact}
  - title: Hip dislocation
    for: {exam.joints: A shortened leg}
    against: {finding.trip: A low-energy fall, test.hip-xray: The head is in its socket}
  - title: Soft tissue injury
    for: {exam.skin: A bruise over the hip}
    against: {finding.cannot-stand: Cannot lift the leg}

management:
  actions:
    surgery:
      label: Refer for arthroplasty today or tomorrow
      weight: 3
      wordings: [hemiarthroplasty, arthroplasty, hip replacement, orthopaedics, surgery, ortho]
    block:
      label: Give a nerve block
      weight: 3
      wordings: [fascia iliaca block, nerve block, femoral block, FIB, regional block]
    analgesia:
      label: Give regular paracetamol and a cautious opioid
      weight: 1
      wordings: [analgesia, paracetamol, morphine, oxycodone]
    prepare:
      label: Rehydrate, and protect her pressure areas
      weight: 1
      wordings: [IV fluids, pressure care, pressure mattress, rehydrate]
    thrombosis:
      label: Prevent venous thrombosis
      weight: 1
      wordings: [VTE prophylaxis, LMWH, thromboprophylaxis, enoxaparin]
    orthogeriatrics:
      label: Involve orthogeriatrics, and mobilise the day after surgery
      weight: 2
      wordings: [orthogeriatric, orthogeriatrician, early mobilisation, physiotherapy, rehabilitation]
    bones:
      label: Treat her osteoporosis
      weight: 2
      wordings: [bisphosphonate, zoledronate, alendronate, bone protection, vitamin D]
    falls:
      label: Assess her falls risk and withdraw the zopiclone
      weight: 1
      wordings: [falls assessment, stop zopiclone, wean zopiclone, medication review, home assessment]
  harmful:
    nsaid:
      label: Giving an NSAID
      penalty: 2
      why: She is old and dehydrated, and at risk of kidney injury and bleeding.
      wordings: [ibuprofen, naproxen, diclofenac, NSAID]
    discharge:
      label: Sending her home
      penalty: 3
      why: She cannot stand, and delay to surgery raises mortality.
      wordings: [send home, discharge home today, outpatient fracture clinic]
  modelPlan: Regular paracetamol, small doses of oxycodone and a fascia iliaca block now. IV fluids, warming and pressure care. Admit under orthopaedics for a cemented hemiarthroplasty, or a total hip replacement if she is judged fit for one, today or tomorrow. Give VTE prophylaxis. Orthogeriatric review, delirium screening and physiotherapy from the first day. Replace vitamin D, then give zoledronate, checking her creatinine clearance first. Falls assessment, and wean zopiclone. Ask her neighbour to feed the cat.

hints:
  thinking:
    - {needs: [], leadsTo: finding.trip, text: "A fall poses three questions, which are why it happened, what was hurt and what followed. Start with why."}
    - {needs: [finding.cannot-stand], leadsTo: exam.joints, text: "A bruise would let her lift the leg. You can learn a lot just by looking at it."}
    - {needs: [exam.joints], leadsTo: test.hip-xray, text: "The muscles have pulled the limb up and outwards because something no longer holds it."}
  historyDone: A small fall, bones that have given way before, and a leg that she cannot use. Remember the hours on the floor as well.
  examinationDone: The position of the leg nearly gives the answer, and the foot beyond it is safe.
  investigationsDone: Trace the curve under each side of the pelvis into the thigh. Where it is interrupted decides whether the head keeps its blood supply.

teaching: A short, externally rotated leg after a fall is a displaced hip fracture. If the film is normal but the patient cannot walk, get an MRI. Displaced intracapsular fractures are replaced, since the head loses its blood supply. Give a nerve block, operate by the next day, and treat both the bones and the reasons for the fall.

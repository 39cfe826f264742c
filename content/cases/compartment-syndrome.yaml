format: 1
id: dylan-amadi
title: My leg is killing me
specialty: Orthopaedics
difficulty: 3
presentation: leg-pain
hintPool: 5

patient: {name: Dylan Amadi, age: 23, sex: male, manner: in-pain}
setting: Emergency department, 23:40
briefing: Wheeled in by his brother with pain in his right leg, which is under a blanket. The nurse says that he keeps asking for stronger painkillers. His notes have not arrived.
vitals: {heartRate: 112, bloodPressure: 142/80, respiratoryRate: 22, oxygenSaturation: 99, temperature: 37.0}

topics:
  cast:
    name: The plaster
    examples: [Is the cast tight?, Is your leg in plaster?, How does the cast feel?]
  events:
    name: What happened
    examples: [What happened?, What happened to your leg?, How did you do it?]

symptoms:
  calf-pain:
    answer: My right leg. Below the knee. It's unbearable. | The right lower leg. It's agony.
    onset: It's hurt since two. But like this, since about eight. | Really bad for nearly four hours.
    onset-speed: It had settled. Then it built and built over the evening. | It built up over hours.
    trigger: I broke my shin at football, at two. They put it in plaster at another hospital. | I broke my shin today, and it's in plaster.
    site: The front and outside of the shin. Deep. All the way down. | The whole front of the shin.
    radiation: Into the top of my foot. | Down to the foot.
    character: Like it's going to burst. So tight. | A bursting pressure.
    severity: Ten. Eleven. Far worse than when it happened. | Ten, and far worse than at the start.
    timing: Constant. No break at all. | It never lets up.
    progression: Climbing every hour. It's far worse than when it happened. | Far worse, and still climbing.
    aggravating: Anyone moving my toes. My brother bent them and I screamed. | Having my toes moved.
    relieving: Nothing. The morphine didn't touch it. | Not even morphine.
    positional: Putting it up high made it worse. | Raising it doesn't help.
    exertional: I'm not moving and it's still agony. | It's there at rest.
    treatments-tried: Codeine, then the liquid morphine they gave me. Twice. Didn't touch it. | Morphine, and it did nothing.
    previous-episodes: Never. Nothing like it. | No, never.
  numbness:
    answer: Pins and needles on top of my foot. It's numb by the big toe. | Pins and needles, and numb by the big toe.
    onset: About two hours. | Since half nine.
    progression: It's spreading. | Getting worse.
    site: Between the big toe and the next one. | In the gap by the big toe.
  leg-swelling:
    answer: It's swelling. The plaster was loose before, and now it's like a vice. | The plaster's got so tight.
    onset: Through the evening. | Since about seven.
  local-swelling:
    answer: My foot's puffed up and the plaster's gone tight as a vice. | It's swollen tight in the plaster.
    onset: This evening. | A few hours.
  sweating:
    answer: I'm sweating from the pain. | Yeah, with the pain.
    onset: The last few hours. | Tonight.
  nausea-vomiting:
    answer: I feel sick with it. Haven't thrown up. | Just queasy.
    onset: An hour or two. | Tonight.

answers:
  complaint: My leg. It's killing me. Please, you've got to give me something. | It's my leg. I can't stand it.
  tell-more: I'm not soft, I swear. I can't take any more of this. | I'm not making it up.
  ideas: I don't know. Something's moved? | Something's gone wrong in there.
  concerns: They think I'm after drugs. I'm not. | That nobody believes me.
  expectations: Make it stop. Anything. | Just stop the pain.
  impact: I can't lie still. Can't think. | I can't do anything.
  injury: I broke my shin in a tackle at two today. The skin wasn't cut. They put it in plaster. | I broke my shin at football. It's in plaster.
  previous-care: Another hospital, this afternoon. They said I broke my shin, put a full plaster on and sent me home. | They put it in plaster after I broke my shin.
  admissions: Only A&E today, when I broke my shin and got the plaster. | Just today. I broke my shin and got a plaster.
  movement: I can't stand on it. And moving my toes is agony. | Moving my toes is the worst.
  weakness: It's hard to lift the big toe. Moving my toes hurts too much. | I can't bear moving my toes.
  muscle-aches: Only that leg. | Nowhere else.
  exercise-tolerance: I can't walk at all. | Not a step.
  colour-change: My toes are still pink. I checked. | Normal colour.
  fever: No fever. | I'm not hot.
  chest-pain: No chest pain. | Chest's fine.
  breathlessness: I can breathe fine. | Not breathless.
  back-pain: My back's fine. | No back pain.
  urinary: I peed at nine. Normal colour. | Peeing's normal.
  sleep: No chance of sleep. | I can't sleep with this.
  bruising: I don't bleed easily. | No bleeding problems.
  immobility: Only on the sofa since five. No journeys. | Just this evening.
  medical-history: No conditions. I'm fit. | Nothing.
  surgery: No operations. Never had an anaesthetic. | None.
  medication: Nothing regular. Codeine and morphine from today, and they don't touch it. | Only today's codeine and morphine, which do nothing.
  medication-changes: Codeine and morphine, from today. They don't touch it. | Just the morphine and codeine. Useless.
  blood-thinners: No blood thinners. No injections. | None.
  supplements: Paracetamol at eight. | Only paracetamol.
  allergies: No allergies. | None.
  family-history: Nothing. No clots, no sickle cell. | Everyone's healthy.
  smoking: Don't smoke. | Never.
  alcohol: A few beers at weekends. None today. | Nothing today.
  recreational-drugs: No drugs. Never. I get tested at work. | I get tested. I'm clean.
  occupation: Apprentice on the railway. Track work. | I work on the tracks.
  exercise: Football, and the gym. | I train four times a week.
  living-situation: I live with my brother. | With my brother.
  support: My brother's here. | He'll help.
  recent-food: Half a sandwich at six. Water at ten. | Last ate at six.
  diet: Normal. Healthy. | I eat well.
  travel: Not been away. | No travel.
  immunisation: Had all my jabs. | Up to date.
  driving: I drive. Not now, obviously. | Yeah, normally.
  sexual-history: One girlfriend. | Just her.
  cast: The plaster was loose when they put it on. Now it's like a vice. | The plaster's got so tight.
  events: I broke my shin in a tackle at two today. Another hospital put it in plaster and sent me home. | I broke my shin at football. It's in plaster.

findings:
  fracture:
    label: Tibial fracture earlier today
    weight: 3
    topics: [injury, previous-care, admissions, calf-pain.trigger, events]
    tells: [broke my shin]
    why: A tibial shaft fracture in a young man is the commonest setting.
    question: Have you injured the leg?
    nudge: Find out what happened to the leg.
    direction: The hours before the pain changed hold the cause.
  cast:
    label: The leg is enclosed in plaster
    weight: 2
    topics: [leg-swelling, local-swelling, injury, previous-care, admissions, calf-pain.trigger, cast, events]
    tells: [plaster]
    why: A complete cast leaves a swelling limb no room.
    question: Have you seen anyone about this already?
    nudge: Ask what treatment he has already had.
    direction: Treatment can add to a problem.
  disproportionate:
    label: Pain far worse than the injury itself
    weight: 3
    topics: [calf-pain.severity, calf-pain.progression]
    tells: [far worse]
    why: A splinted fracture should hurt less with time. Rising pain is ischaemic muscle.
    question: Is the pain getting better or worse?
    nudge: Compare the pain now with the pain at the start.
    direction: The direction of travel matters more than the score.
  opioids:
    label: Not relieved by opioids
    weight: 2
    topics: [calf-pain.treatments-tried, calf-pain.relieving, medication, medication-changes]
    tells: [morphine]
    why: A rising need for analgesia is an early warning, and is too often read as drug seeking.
    question: What have you taken for the pain?
    nudge: Ask what he has taken, and whether it worked.
    direction: The response to painkillers is a clinical sign.
  stretch:
    label: Agony when the toes are moved
    weight: 3
    topics: [calf-pain.aggravating, movement, weakness]
    tells: [moving my toes, toes moved]
    why: Stretching ischaemic muscle is the most useful early sign.
    question: What makes the pain worse?
    nudge: Ask what makes it worse.
    direction: The movement that hurts shows which tissue is suffering.
  paraesthesia:
    label: Tingling and numbness on top of the foot
    weight: 2
    topics: [numbness]
    tells: [pins and needles]
    why: The deep peroneal nerve runs through the anterior compartment and fails early.
    question: Do you have any numbness or tingling?
    nudge: Ask about the feeling in his foot.
    direction: Nerves are the first tissue to fail when starved.
  no-drugs:
    label: No drug use
    weight: 1
    topics: [recreational-drugs]
    tells: [get tested]
    why: He has no tolerance to explain the failure of opioids.
    question: Do you use any recreational drugs?
    nudge: Ask about drug use openly, rather than assuming.
    direction: An untested assumption can hide an emergency.

examination:
  legs:
    finding: A complete, tight cast on the right. Once it is split, the front and outer side of the leg are tense and woody. Passive flexion of the toes causes extreme pain. Foot pulses present, toes pink and refill 2 seconds.
    required: Tense muscle and pain on passive stretch make the diagnosis. Pulses are usually present.
    nudge: Expose the whole leg down to the skin, feel it and move the toes.
  limb-neurology:
    finding: Sensation is reduced in the right first web space. Extension of the big toe is weak and limited by pain. The other limbs are normal.
    required: A nerve deficit shows that time is short.
    nudge: Map the sensation over his foot.
  general: {finding: Sweating and gripping the trolley rails. Fully alert with normal pupils.}
  skin: {finding: Shiny tight skin and bruising over the right shin. No wound or spreading redness.}
  joints: {finding: Tender over the middle of the right tibia. No knee effusion. Any ankle movement is very painful.}
  gait: {finding: He cannot stand. Coordination in the arms is normal.}

values: {creatine-kinase: 3400, white-cells: 12.4, crp: 14, lactate: 2.1, potassium: 4.8, d-dimer: 1500, ast: 88}

tests:
  creatine-kinase:
    reasonable: It shows muscle breakdown, and can be sent while theatre is arranged.
  compartment-pressure:
    reasonable: It helps when the signs are unclear, and must not delay surgery when they are not.
    report: Anterior 62 mmHg and lateral 54 mmHg, against a diastolic pressure of 80.
  lower-leg-xray:
    reasonable: It shows the fracture for the surgeon, if it causes no delay.
    report: A minimally displaced fracture of the middle of the right tibia. The fibula is intact.
    picture: {side: right, fracture: tibia}
  ultrasound-leg-veins:
    inappropriate: Waiting for a scan costs muscle.
  arterial-duplex:
    inappropriate: Flow in the large arteries is preserved, and would falsely reassure.
  urine-drug-screen:
    inappropriate: His pain is a sign, and doubting it wastes time.
    report: Opiates detected, in keeping with his prescription.
reasonableTests: [group-and-save, crossmatch, knee-xray, foot-xray, abg]

diagnosis:
  title: Compartment syndrome
  code: T79.A
  synonyms: [acute compartment syndrome, anterior compartment syndrome, traumatic compartment syndrome, acute limb compartment syndrome]
  giveaways: [compartment, fasciotomy]
  for:
    finding.fracture: A fresh tibial fracture
    finding.disproportionate: Pain out of proportion
    finding.paraesthesia: Early nerve ischaemia
    exam.legs: Tense muscle and pain on stretch

rivals:
  - title: Uncomplicated fracture pain
    for: {finding.fracture: A known fracture}
    against: {finding.opioids: Unrelieved by morphine, finding.paraesthesia: New numbness}
  - title: Deep vein thrombosis
    for: {finding.cast: A swollen leg in plaster}
    against: {finding.disproportionate: Extreme pain within hours, exam.limb-neurology: A nerve deficit}
  - title: Acute limb ischaemia
    for: {finding.paraesthesia: Pain and paraesthesia}
    against: {exam.legs: A pink foot with pulses}

management:
  actions:
    release:
      label: Split the cast and dressings down to skin
      weight: 3
      wordings: [split cast, remove cast, remove plaster, split plaster, bivalve, release dressings]
    fasciotomy:
      label: Emergency fasciotomy
      weight: 3
      wordings: [fasciotomy, fasciotomies, surgical decompression, decompress compartments]
    ortho:
      label: Call the orthopaedic surgeon immediately
      weight: 2
      wordings: [orthopaedics, orthopaedic, ortho, trauma surgeon]
    level:
      label: Keep the leg at heart level
      weight: 1
      wordings: [heart level, level of heart, limb neutral, leg flat]
    analgesia:
      label: Give intravenous analgesia
      weight: 1
      wordings: [analgesia, morphine, opioid, pain relief]
    prepare:
      label: Keep nil by mouth and protect the kidneys with fluid
      weight: 1
      wordings: [nil by mouth, NBM, IV fluids, urine output]
  harmful:
    block:
      label: Giving a nerve block
      penalty: 2
      why: It hides the pain while the muscle dies.
      wordings: [nerve block, epidural, regional anaesthesia]
    anticoagulate:
      label: Treating it as a thrombosis
      penalty: 2
      why: More bleeding raises the pressure further.
      wordings: [apixaban, rivaroxaban, treatment dose heparin]
    home:
      label: Sending him home with stronger painkillers
      penalty: 3
      why: Muscle dies within about six hours.
      wordings: [discharge home, send home]
  modelPlan: Split the cast and all padding to skin now, and keep the leg at heart level. Call the orthopaedic registrar and anaesthetist immediately. IV morphine, nil by mouth and IV fluids. Unless it resolves completely within 30 minutes, four-compartment fasciotomy within the hour, with fixation of the fracture. Monitor creatine kinase, potassium and urine output.

hints:
  thinking:
    - needs: []
      leadsTo: finding.fracture
      text: Believe the pain, and get the story of his day in order.
    - needs: [finding.fracture]
      leadsTo: finding.disproportionate
      text: Once a bone is held still, its pain should ease. Check whether his has followed that rule.
    - needs: [finding.disproportionate]
      leadsTo: exam.legs
      text: Pain that outgrows its cause means that tissue is starving. Look under the covering, and do not be reassured by a pulse.
  historyDone: Something is swelling where there is no room, and now a nerve is failing. Count the hours.
  examinationDone: Capillaries close at a far lower pressure than arteries do, which is why the foot is still pink.
  investigationsDone: No test is needed, and none should hold you up. The decision rests on the story and the leg.

teaching: Pain out of proportion to an injury, rising despite opioids and worse on passive stretch, is compartment syndrome. Pulses remain until it is far too late. Split every dressing to skin, keep the limb at heart level and get a surgeon. Measure pressures only when the signs are unclear, where a gap of under 30 mmHg from the diastolic pressure supports fasciotomy.

format: 1
id: vikram-ollerton
title: Not seeing properly
specialty: Eyes and ENT
difficulty: 2
presentation: eye-problem
hintPool: 4

patient: {name: Vikram Ollerton, age: 57, sex: male, manner: anxious}
setting: Eye casualty, 11:40
briefing: His wife drove him in this morning. He keeps covering one eye and then the other.
vitals: {heartRate: 84, bloodPressure: 138/84, respiratoryRate: 16, oxygenSaturation: 98, temperature: 36.6}

topics:
  glasses:
    name: Glasses
    examples: [Do you wear glasses?, Do you wear contact lenses?, Are you short sighted?, Are you long-sighted or short-sighted?, What is your glasses prescription?, Are you myopic?]
  eye-history:
    name: Past eye trouble
    examples: [Any previous eye problems?, Have you had trouble with your eyes before?, Any history of eye disease?]
  reading:
    name: Central vision
    examples: [Can you still read?, Is your central vision affected?, Can you read with that eye?]
  what-he-sees:
    name: What he sees
    examples: [Can you describe exactly what you see?, Describe what you see, Is it like a curtain coming down?, Is there a shadow or curtain?]

symptoms:
  vision:
    answer: Yes, I can't see properly out of one eye. | My sight's gone wrong on one side.
    onset: I noticed it yesterday evening. | Since last night.
    onset-speed: It's crept in over hours. It didn't go all at once. | Gradually, overnight.
    trigger: I was only reading. I hadn't done anything. | Nothing set it off.
    site: The right eye, low down on the side by my nose. The left's normal, I keep checking. | Only the right eye.
    character: There's a dark curtain coming up from the bottom corner. I can't see through it. | Like a dark curtain.
    severity: About a third is missing. The middle's still sharp, so I can read. | I can still read, as the middle's sharp.
    timing: It's there all the time. It hasn't lifted once. | It's constant.
    progression: It's bigger than last night. It's edging towards the centre. | It's edging inwards.
    aggravating: It seems to grow when I've been up and about. | Being upright, perhaps.
    relieving: It was slightly smaller when I woke. Blinking doesn't shift it. | Nothing clears it.
    treatments-tried: I tried an eye bath, and cleaned my glasses about ten times. | Only an eye bath.
    previous-episodes: No, never, in either eye. | It's the first time.
  visual-phenomena:
    answer: Yes! Flashes like lightning off to one side, and then a shower of black specks and a cobweb. Should I have come then? | Flashes, and a shower of specks.
    onset: They began five days ago. | Five days back.
    site: All in the right eye. | The right one.
    timing: The flashes last a split second, mostly in the dark. The specks are always there. | Brief flashes, and constant specks.
    character: White arcs, not zigzags. And specks like soot. | Arcs of light and sooty dots.
  anxiety:
    answer: I'm beside myself. I'm always a bit of a worrier, but not like this. | I'm very frightened.
    onset: Since last night. | Since this started.

answers:
  complaint: I'm not seeing properly out of one eye. I hoped it would be gone this morning, and it isn't. | Something's wrong with my sight.
  tell-more: I keep testing it, and it's definitely not my imagination. | It's just not right, and I'm scared.
  ideas: Is it a stroke? Or a tumour behind the eye? | I thought a stroke.
  concerns: I'm terrified of going blind. I couldn't work. | Losing my sight.
  expectations: Please tell me that it can be fixed. | I want it put right.
  impact: I missed the bottom stair, and I daren't drive. | I'm bumping into things.
  eye-pain: It's completely painless. That's what's so strange. | It's painless.
  red-eye: It isn't red or watery. It looks normal. | No redness.
  photophobia: Light doesn't hurt it. | Not sensitive to light.
  double-vision: I'm not seeing double. | No double vision.
  headache: I've no headache, and I don't get migraines. | No headache.
  jaw-scalp: My scalp isn't tender and chewing's fine. | No trouble chewing.
  weakness: My arms, legs and face are all working. | No weakness.
  numbness: I've no numbness. | None.
  speech: My speech is normal, isn't it? | No slurring.
  palpitations: I've had no palpitations. | My heartbeat's regular.
  nausea-vomiting: I haven't felt sick. | No nausea.
  injury: I've had no blow to the eye or head. | No injury.
  balance: I'm steady. I only misjudge steps. | Not unsteady.
  muscle-aches: My shoulders and hips don't ache. | No aches.
  sleep: I hardly slept last night. | Badly, from worry.
  medical-history: I'm very short-sighted, minus eight. And I had a cataract done in that eye last year. | Very short-sighted, and one cataract operation.
  surgery: I had a cataract operation on the right eye ten months ago. It went well. | Just the cataract.
  admissions: Only for the day, for my cataract. | The cataract, as a day case.
  previous-care: The optician sees me yearly, as I'm so short-sighted. I've seen nobody about this. | Only the optician, for being short-sighted.
  diabetes: I'm not diabetic. I was tested in the spring. | Not diabetic.
  blood-pressure: My blood pressure's normal. | Never been high.
  heart-history: I've had no heart trouble or strokes. | None.
  cholesterol: My cholesterol was fine. | It's normal.
  medication: I take no medicines. | Nothing regular.
  blood-thinners: I'm not on blood thinners. | None.
  allergies: I've no allergies. | None.
  family-history: My brother had an emergency operation at the back of his eye, with a gas bubble. | My brother needed a gas bubble in his eye.
  smoking: I've never smoked. | No.
  alcohol: A glass of wine twice a week. | Very little.
  recreational-drugs: I've never taken drugs. | Never.
  occupation: I'm a proofreader for a legal publisher. | I read proofs.
  living-situation: I live with my wife. | With my wife.
  support: My wife's retired, so she can help. | I have my wife.
  recent-food: I had tea and toast at seven. I couldn't face more. | Toast, at seven.
  diet: I'm vegetarian. | A vegetarian diet.
  exercise: I walk, and play chess. | Nothing rough.
  travel: I've not been away, but we're due to fly to Madeira in three weeks. | We've a flight booked next month.
  driving: I do drive, but not since this. | Not today.
  immunisation: I've had all my jabs. | Up to date.
  sexual-history: There's only my wife. | Just my wife.
  glasses: I've worn glasses since I was seven. I'm very short-sighted, about minus eight. | Glasses, never lenses. I'm very short-sighted.
  eye-history: I'm very short-sighted, and I had a cataract done in the right eye last year. | Only being short-sighted, and the cataract.
  reading: I can still read with it. The middle's perfectly sharp. | The centre's still sharp, so far.
  what-he-sees: There's a dark curtain coming up from the bottom corner of the right eye. I can't see through it. | It's like a dark curtain, rising from below.

findings:
  curtain:
    label: A dark curtain over part of the field
    weight: 3
    topics: [vision.character, what-he-sees]
    tells: [curtain]
    why: A dense shadow from the periphery is retina that has lifted. A lower shadow means an upper break.
    question: Can you describe exactly what you see?
    nudge: Ask him to describe exactly what he sees.
    direction: Blur, distortion and a missing area have different causes.
  flashes:
    label: Flashes and new floaters beforehand
    weight: 3
    topics: [visual-phenomena]
    tells: [flashes]
    why: Flashes are the vitreous pulling on the retina, and a shower of floaters is blood or pigment from a tear.
    question: Have you seen any flashing lights or floaters?
    nudge: Ask whether he has been seeing anything extra in the past week.
    direction: Things seen that are not there help to place a fault in the eye.
  advancing:
    label: Advancing towards the centre
    weight: 2
    topics: [vision.progression]
    tells: [edging]
    why: Vascular loss is complete at once or passes off. This is spreading.
    question: Is your vision getting worse?
    nudge: Ask how it compares with last night.
    direction: The course separates a blocked vessel from a mechanical process.
  macula:
    label: Central vision is still sharp
    weight: 2
    topics: [vision.severity, reading]
    tells: [sharp]
    why: The macula is still attached, so prompt surgery can save his reading vision.
    question: How badly is your vision affected?
    nudge: Find out how bad it is, and what he can still do with that eye.
    direction: What is left decides how urgent this is.
  painless:
    label: Painless
    weight: 1
    topics: [eye-pain]
    tells: [painless]
    why: It argues against angle closure, uveitis and optic neuritis.
    question: Is the eye painful?
    nudge: Ask whether it hurts.
    direction: Loss of sight is first divided by this one question.
  myopia:
    label: High myopia
    weight: 2
    topics: [medical-history, previous-care, glasses, eye-history]
    tells: [short-sighted]
    why: A long eye has a thin peripheral retina.
    question: Do you have any medical conditions or past eye problems?
    nudge: Ask about his past health, and why he wears glasses.
    direction: His prescription tells you the shape of his eye.
  cataract:
    label: Has had cataract surgery
    weight: 1
    topics: [surgery, medical-history, admissions, eye-history]
    tells: [cataract]
    why: It hastens separation of the vitreous, especially in younger myopic men.
    question: Have you had any operations?
    nudge: Ask about past operations.
    direction: Any surgery, on the eye or elsewhere, may bear on this.
  no-arteritis:
    label: No jaw or scalp symptoms
    weight: 1
    topics: [jaw-scalp]
    tells: [chewing]
    why: Giant cell arteritis must be considered in any visual loss over 50.
    question: Is your scalp tender, or does your jaw ache when you eat?
    nudge: Ask about his temples and jaw.
    direction: One cause at his age can blind the other eye within days.

examination:
  eyes:
    finding: Acuity 6/6 in each eye with glasses. Both are white, with a lens implant on the right. A mild right afferent pupil defect. The red reflex is grey in its upper outer part. The disc and macula look normal.
    required: Acuity shows whether the macula is involved, and the pupil and red reflex show the extent.
    nudge: Check acuity, swing a torch between the pupils and compare the red reflexes.
  cranial-nerves:
    finding: The lower nasal field of the right eye is lost, crossing the vertical midline below. The left field is full. A mild right afferent defect. The other nerves are normal.
    required: A defect in one eye only places the lesion in front of the chiasm.
    nudge: Map the field of each eye separately.

values: {eye-pressure-right: 10, eye-pressure-left: 16}

tests:
  dilated-fundoscopy:
    essential: It shows the lesion, finds the break and checks the other eye.
    nudge: You need a wide view of the back of both eyes.
    report: The upper temporal retina of the right eye is grey, raised and rippled, with a horseshoe tear at 11 o'clock. The fluid stops short of the macula. Lattice thinning on the left.
  slit-lamp:
    essential: Pigment in the vitreous is strong evidence of a tear.
    nudge: Focus a narrow beam just behind the lens.
    report: Brown pigment granules float in the right anterior vitreous. The implant is well placed. Corneas clear and chambers quiet.
  visual-fields:
    reasonable: It documents the defect, but must not cause delay.
    report: A dense lower nasal defect in the right eye, sparing fixation. The left is full.
  ct-head:
    inappropriate: The loss is in one eye, so the lesion is not in the brain.
  carotid-doppler:
    inappropriate: An embolus causes sudden or passing loss, without flashes and floaters.
reasonableTests: [tonometry]

diagnosis:
  title: Retinal detachment
  code: H33.0
  synonyms: [detached retina, rhegmatogenous retinal detachment, macula-on retinal detachment, macula-on detachment, RRD]
  giveaways: [detachment, detached, retinal tear]
  for:
    finding.flashes: Flashes and floaters
    finding.curtain: An advancing curtain
    finding.myopia: High myopia
    test.dilated-fundoscopy: Raised retina with a tear

rivals:
  - title: Posterior vitreous detachment
    for: {finding.flashes: Flashes and floaters}
    against: {finding.curtain: A field defect, test.slit-lamp: Pigment in the vitreous}
  - title: Retinal artery occlusion
    for: {finding.painless: Painless loss in one eye}
    against: {finding.advancing: Spreading over hours, test.dilated-fundoscopy: The retina is raised}
  - title: Ischaemic stroke
    for: {finding.curtain: A new field defect}
    against: {exam.cranial-nerves: One eye only, answer.weakness: No other deficit}

management:
  actions:
    refer:
      label: Refer to a vitreoretinal surgeon today
      weight: 3
      wordings: [vitreoretinal, retinal surgeon, urgent ophthalmology, same-day ophthalmology, emergency ophthalmology, VR team]
    repair:
      label: Repair it within 24 hours, before the macula lifts
      weight: 3
      wordings: [vitrectomy, scleral buckle, retinopexy, surgical repair, urgent surgery, reattachment]
    posture:
      label: Rest him lying down until surgery
      weight: 1
      wordings: [bed rest, posturing, lie flat, supine]
    fast:
      label: Keep him fasted until the surgeon decides
      weight: 1
      wordings: [nil by mouth, NBM, keep fasted, NPO]
    fellow:
      label: Check the other eye and teach the warning symptoms
      weight: 1
      wordings: [other eye, fellow eye, left eye, warning symptoms]
    advice:
      label: Advise against driving, and flying with gas in the eye
      weight: 1
      wordings: [avoid driving, avoid flying, driving advice, avoid air travel]
  harmful:
    wait:
      label: Routine follow-up
      penalty: 3
      why: Once the macula lifts, central vision seldom recovers fully.
      wordings: [routine referral, watch and wait, review next week, see optician]
    lysis:
      label: Treating it as a vascular event
      penalty: 2
      why: It delays surgery and risks bleeding.
      wordings: [thrombolysis, ocular massage, TIA clinic]
  modelPlan: Phone the vitreoretinal surgeon now, since the macula is still on. He needs surgical repair within 24 hours, probably a vitrectomy with gas. Bed rest lying flat meanwhile, and nil by mouth until a time is set. Examine the other eye and teach the warning symptoms. Avoid driving, and avoid flying until any gas has gone.

hints:
  thinking:
    - {needs: [], leadsTo: finding.curtain, text: "For loss of sight, ask whether it is one eye or both, whether it hurts, and what shape the loss takes."}
    - {needs: [finding.curtain], leadsTo: finding.flashes, text: "Part of one field has gone. Ask whether that eye did anything odd in the days before."}
    - {needs: [finding.flashes], leadsTo: test.dilated-fundoscopy, text: "Something has been tugging at the light-sensitive layer. The damage is usually too far out to see through a small pupil."}
  historyDone: First tugging, then debris, then a spreading shadow, in a long eye that has had surgery. Put those in mechanical order.
  examinationDone: The image is inverted, so a loss below means trouble above. Good acuity is a reason to hurry, not to relax.
  investigationsDone: Fluid has found a way through a break and is spreading beneath. Note how close it is to the centre.

teaching: New flashes and floaters need a dilated examination within a day, and a field defect means that the retina has detached. Normal acuity makes it more urgent, because the macula can still be saved. Myopia, cataract surgery, trauma and family history are the main risks. Patients with gas in the eye must not fly or have nitrous oxide.

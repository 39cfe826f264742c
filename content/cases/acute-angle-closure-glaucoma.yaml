format: 1
id: rosalind-boateng
title: Something is wrong with my eye
specialty: Eyes and ENT
difficulty: 2
presentation: eye-problem
hintPool: 4

patient: {name: Rosalind Boateng, age: 67, sex: female, manner: in-pain}
setting: Emergency department, 23:20
briefing: Brought in by a friend. She is hunched in the chair with a hand over one side of her face.
vitals: {heartRate: 88, bloodPressure: 164/90, respiratoryRate: 18, oxygenSaturation: 98, temperature: 36.7}

topics:
  glasses:
    name: Glasses and past eye trouble
    examples: [Do you wear glasses?, Do you wear contact lenses?, Are you long-sighted or short-sighted?, Are you long sighted?, Any previous eye problems?, When did you last see an optician?]

symptoms:
  eye-pain:
    answer: Yes. My eye. It's agony. | My eye hurts so much.
    onset: About eight tonight. Three hours. | Three hours ago.
    onset-speed: Fast. Half an hour and it was unbearable. | Within half an hour.
    trigger: I was at the cinema. Just sitting in the dark. | Sitting in the cinema.
    site: The right eye. In it and behind it. | Right one only.
    radiation: Into my brow and temple. | Up over the forehead.
    character: Deep. Throbbing. As if it'll burst. | A bursting ache.
    severity: Nine out of ten. Worse than childbirth. | Nine.
    timing: Constant. No let-up. | All the time.
    progression: Worse and worse. | Still building.
    aggravating: Nothing. It's bad whatever I do. | Nothing changes it.
    relieving: Nothing. Shutting it doesn't help. | Nothing helps.
    treatments-tried: Paracetamol. It did nothing. | Only paracetamol.
    previous-episodes: Twice this month, in the evening. A milder ache, and misty. I slept it off. | Two milder ones. I slept them off.
  vision:
    answer: The right eye's all fogged. I can't make out your face with it. | It's fogged, like a steamed window.
    onset: With the pain. Three hours. | Since it began.
    site: Just the right. All of it, not one part. | The right eye.
    progression: Getting thicker. | Worse.
  visual-phenomena:
    answer: Rainbow rings round all the lights. No flashes or floaters. | Rainbows round lights.
    onset: Since it started. All the street lamps. | Tonight.
  red-eye:
    answer: My friend says it's very red. It's watering. Not sticky. | Red and watering.
    onset: Tonight. | A few hours.
  headache:
    answer: Yes. Over the right brow. It's coming from the eye. | Right side, at the front.
    onset: Same time as the eye. | Three hours.
    onset-speed: It built up. Not like a blow. | Over half an hour.
    severity: Eight out of ten. | Very bad.
  facial-pain:
    answer: All round the right eye and brow. | Round that eye.
    onset: Since eight. | Tonight.
  nausea-vomiting:
    answer: I've vomited three times. Still feel sick. | Vomited, three times.
    onset: Since about nine. | After the pain began.
  photophobia:
    answer: Light's a bit unpleasant. It hurts just as much without. | A little.
    onset: Tonight. | Since it began.

answers:
  complaint: My eye. Something's wrong with it. It hurts so much. | It's my eye. Please help.
  tell-more: I was fine at teatime. Now I can't bear it. | I've never known pain like it.
  ideas: A migraine? I don't get them. Or a bleed. | I don't know. Something in my head.
  concerns: Am I going to go blind? | Losing the eye.
  expectations: Stop the pain. Please. | Just make it stop.
  impact: I couldn't walk to the car by myself. | I can't do anything.
  double-vision: Not double. | No double vision.
  injury: Nothing hit it. Nothing went in it. | No injury.
  jaw-scalp: Chewing's fine. Scalp's not tender. | No pain chewing.
  neck-stiffness: Neck's fine. | Not stiff.
  fever: No fever. | No temperature.
  weakness: No weakness. | Arms and legs are fine.
  speech: Speech is fine. | No slurring.
  abdominal-pain: No tummy pain. | None.
  vomit-content: Just my supper. | Food, that's all.
  rash: No rash or blisters. | Nothing on the skin.
  joint-pain: Joints are fine. | No joint pain.
  back-pain: Back's fine. | No back trouble.
  appetite: Couldn't eat now. Fine before. | Only tonight.
  sleep: I've slept badly for months. My feet, at night. | Poorly.
  numbness: My feet burn at night. Have for a year. Nothing new. | Only my feet, as usual.
  thirst: Dry mouth, these few weeks. | Mouth's been dry.
  medical-history: Nerve pain in my feet. And I'm very long-sighted. Thick glasses, never contact lenses. | Nerve pain, and I'm long-sighted.
  lung-history: No asthma. | Chest's fine.
  heart-history: No heart trouble. | None.
  diabetes: Not diabetic. They checked. | No.
  blood-pressure: Normal, usually. | Never been high.
  surgery: No operations. None on my eyes. | None.
  previous-care: Optician, three years ago. Very long-sighted, he said. And the GP last month, about my feet. | The GP for my feet. The optician, as I'm long-sighted.
  medication: Amitriptyline at night, for my feet. Started a month ago. | Only amitriptyline.
  medication-changes: The amitriptyline's new. A month. | Started amitriptyline.
  supplements: Only paracetamol tonight. | Nothing else.
  allergies: No allergies. No sickle cell, either. | None.
  family-history: My sister had laser to both eyes. In a hurry. For the pressure. | Sister needed laser, for eye pressure.
  smoking: Never smoked. | No.
  alcohol: Hardly drink. | A glass at Christmas.
  recreational-drugs: No drugs. | Never.
  occupation: Retired. Dressmaker. | I made dresses.
  living-situation: I live alone. | On my own.
  support: My friend's here. Son's in Leeds. | My friend will help.
  driving: I drive. Not tonight. | Yes, normally.
  recent-food: Supper at six. It's all come back. | Six o'clock.
  diet: Ordinary. Home cooking. | Nothing special.
  obstetric-history: One son. | One child.
  sexual-history: No partner. Widowed. | Nobody.
  travel: Not been away. | No travel.
  immunisation: Had all my jabs. | Up to date.
  glasses: Thick glasses. I'm very long-sighted. No contact lenses, and no eye disease I know of. | Glasses only. Very long-sighted.

findings:
  blurred:
    label: Vision badly fogged
    weight: 3
    topics: [vision]
    tells: [fogged]
    why: A painful red eye with reduced vision is an emergency.
    question: Has your vision changed?
    nudge: Ask how well she can see with it.
    direction: This separates the trivial sore eye from the sight-threatening one.
  haloes:
    label: Haloes around lights
    weight: 3
    topics: [visual-phenomena]
    tells: [rainbow]
    why: A waterlogged cornea splits light into coloured rings.
    question: Have you seen any haloes or flashes?
    nudge: Ask whether lights look odd, or she sees anything extra.
    direction: Different visual effects come from different layers of the eye.
  vomiting:
    label: Vomiting with the pain
    weight: 2
    topics: [nausea-vomiting]
    tells: [vomited]
    why: Very high eye pressure causes vomiting, and can be mistaken for a brain or gut problem.
    question: Have you been sick?
    nudge: Ask whether it has upset her stomach.
    direction: Few eye conditions make the whole person ill.
  dark:
    label: Began in a dark cinema
    weight: 2
    topics: [eye-pain.trigger]
    tells: [cinema]
    why: A half-dilated pupil crowds the drainage angle.
    question: What were you doing when the pain started?
    nudge: Ask where she was when it began.
    direction: The surroundings can change what the eye is doing.
  warnings:
    label: Two milder evening episodes
    weight: 1
    topics: [eye-pain.previous-episodes]
    tells: [slept it off, slept them off]
    why: Earlier attacks ended when sleep constricted the pupil.
    question: Have you had this pain before?
    nudge: Ask about any lesser versions of tonight.
    direction: There may have been warnings.
  drug:
    label: Recently started amitriptyline
    weight: 2
    topics: [medication, medication-changes]
    tells: [amitriptyline]
    why: Antimuscarinic drugs dilate the pupil and can precipitate an attack.
    question: What medicines do you take?
    nudge: Ask about her tablets, especially new ones.
    direction: Drugs taken for other things can act on the eye.
  hypermetropia:
    label: Very long-sighted
    weight: 1
    topics: [medical-history, previous-care, glasses]
    tells: [long-sighted]
    why: A short eye has a shallow front chamber and a narrow angle.
    question: Do you have any medical conditions or past eye problems?
    nudge: Ask about her past health, including what the optician has said.
    direction: The shape of an eye decides which emergencies it is prone to.
  family:
    label: Sister needed urgent laser treatment
    weight: 1
    topics: [family-history]
    tells: [laser]
    why: Narrow angles run in families.
    question: Do any illnesses run in your family?
    nudge: Ask about her relatives' health.
    direction: Several eye conditions run in families.

examination:
  general: {finding: "Distressed and retching. No rash. Temporal arteries pulsatile and not tender."}
  eyes:
    finding: Right acuity is counting fingers; left 6/9. The right eye is red, most of all around a hazy cornea. Its pupil is oval, mid-dilated and fixed, and the globe feels stony hard. The fundus cannot be seen.
    required: A hazy cornea, fixed pupil and hard globe make the diagnosis.
    nudge: Measure her acuity, then compare the corneas and pupils.
  cranial-nerves:
    finding: The right pupil is 5 mm and unreactive; the left reacts. No ptosis, and eye movements are full. Face, palate and tongue normal.
    required: Headache, vomiting and a large pupil could be an aneurysm compressing the third nerve.
    nudge: Check her lids and eye movements for a cause behind the eye.
  limb-neurology: {finding: Power and tone normal. Ankle jerks reduced and pinprick dulled over the toes. Plantars downgoing.}
  meningism: {finding: Neck supple. Kernig's sign negative. Mild dislike of light in the right eye only.}

values: {eye-pressure-right: 62, eye-pressure-left: 18}

tests:
  tonometry:
    essential: It confirms the diagnosis and tracks the response.
    nudge: Put a number on how firm that eye is.
  slit-lamp:
    essential: It shows the shallow chamber, and excludes keratitis and uveitis.
    nudge: Look at the front of both eyes under magnification.
    report: Right corneal oedema, with a very shallow anterior chamber and the iris bowed forwards. No staining or hypopyon. The left chamber is also shallow.
  dilated-fundoscopy:
    inappropriate: Dilating drops would worsen the attack and could start one in the other eye.
    report: The drops are withheld. There is no view through the right cornea. The undilated left disc looks healthy.
  ct-head:
    inappropriate: The eye explains the headache and vomiting, and each hour of delay costs sight.
  visual-fields:
    inappropriate: She cannot do it now. It belongs in follow-up.
    report: The right eye cannot see the targets. The left field is full.

diagnosis:
  title: Acute angle-closure glaucoma
  code: H40.21
  synonyms: [acute glaucoma, angle-closure glaucoma, closed-angle glaucoma, acute closed-angle glaucoma, acute angle closure, primary angle closure, narrow-angle glaucoma, AACG]
  giveaways: [glaucoma, angle closure]
  for:
    finding.haloes: Haloes
    finding.vomiting: Pain with vomiting
    exam.eyes: A hard eye with a fixed pupil
    test.tonometry: Pressure of 62

rivals:
  - title: Anterior uveitis
    for: {finding.blurred: A painful red eye with blurring}
    against: {exam.eyes: A large pupil and hazy cornea, test.tonometry: Very high pressure}
  - title: Migraine
    for: {finding.vomiting: One-sided headache with vomiting}
    against: {exam.eyes: A red eye with a fixed pupil}
  - title: Giant cell arteritis
    for: {finding.blurred: Headache and visual loss at 67}
    against: {answer.jaw-scalp: No jaw or scalp symptoms, test.crp: Normal CRP}

management:
  actions:
    refer:
      label: Call the ophthalmologist now
      weight: 2
      wordings: [ophthalmology, ophthalmologist, eye casualty, eye doctor]
    acetazolamide:
      label: Give IV acetazolamide
      weight: 3
      wordings: [acetazolamide, oral acetazolamide, Diamox, carbonic anhydrase inhibitor, mannitol]
    drops:
      label: Give pressure-lowering drops and pilocarpine
      weight: 3
      wordings: [pilocarpine, timolol, apraclonidine, brimonidine, pressure-lowering drops, miotic]
    laser:
      label: Arrange laser iridotomy to both eyes
      weight: 2
      wordings: [iridotomy, laser, iridectomy, lens extraction]
    comfort:
      label: Lie her flat, with analgesia and an antiemetic
      weight: 1
      wordings: [analgesia, antiemetic, ondansetron, lie flat, supine]
    drug:
      label: Stop the amitriptyline
      weight: 2
      wordings: [stop amitriptyline, stop tricyclic, stop anticholinergic, stop antimuscarinic]
  harmful:
    dilate:
      label: Dilating the pupil
      penalty: 3
      why: It closes the angle further.
      wordings: [tropicamide, cyclopentolate, atropine, mydriatic, dilating drops]
    patch:
      label: Patching the eye or darkening the room
      penalty: 1
      why: Darkness dilates the pupil.
      wordings: [eye patch, dark room, pad the eye]
  modelPlan: Call ophthalmology now. Lie her flat in a lit room. Give acetazolamide 500 mg IV, with timolol, apraclonidine and pilocarpine drops. Analgesia and ondansetron. Stop amitriptyline. Recheck the pressure within an hour. Once the cornea clears, she needs laser iridotomy to both eyes.

hints:
  thinking:
    - {needs: [], leadsTo: finding.blurred, text: "With any painful eye, the first thing to learn is whether sight is affected."}
    - {needs: [finding.blurred], leadsTo: finding.haloes, text: "Pain with loss of sight means the cornea, the iris or the pressure. What she sees around lights may say which."}
    - {needs: [finding.dark], leadsTo: finding.drug, text: "Think what the pupil does in dim light, and what else might be pushing it the same way."}
    - {needs: [exam.eyes], leadsTo: test.tonometry, text: "The two globes do not feel alike. Measure the difference."}
  historyDone: A small eye, a new tablet and a dim room all favour the same event. Think what a widening pupil could block.
  examinationDone: The pupil is stuck but the lid and movements are normal, so the fault is in the eye and not its nerve.
  investigationsDone: Fluid is still being made but cannot leave. Notice that the other eye is built the same way.

teaching: Look at the eyes of every older person with headache and vomiting. A red, hard eye with a hazy cornea and fixed, mid-dilated pupil is acute angle closure, and sight is lost within hours. Lie the patient flat, give acetazolamide and drops, and call ophthalmology. The other eye needs an iridotomy too.

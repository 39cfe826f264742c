format: 1
id: marek-donnelly
title: A sore eye
specialty: Eyes and ENT
difficulty: 2
presentation: eye-problem
hintPool: 4

patient: {name: Marek Donnelly, age: 35, sex: male, manner: calm}
setting: Eye casualty, 09:50
briefing: Sent by a pharmacist. He came on the bus and is otherwise going about his day.
vitals: {heartRate: 72, bloodPressure: 122/76, respiratoryRate: 14, oxygenSaturation: 99, temperature: 36.7}

topics:
  contact-lenses:
    name: Contact lenses and glasses
    examples: [Do you wear contact lenses?, Do you use contacts?, Do you wear glasses?, Do you sleep in your lenses?]
  eye-history:
    name: Past eye trouble
    examples: [Any previous eye problems?, Have you had trouble with your eyes before?, Any history of eye disease?]

symptoms:
  eye-pain:
    answer: Yes, my eye's pretty sore. | One eye hurts, yes.
    onset: It started three days ago. | Three days now.
    onset-speed: It built up over a day or so. | Fairly gradually.
    trigger: Nothing I know of. I just woke up aware of it. | No obvious reason.
    site: The left eye. The right's fine. | Just the left.
    radiation: A little into the brow. | Slightly above the eye.
    character: A deep ache, like a bruise. It's not gritty or itchy. | A deep ache inside it.
    severity: About five out of ten. | A five.
    timing: It's there all the time. | Constant.
    progression: It's a bit worse each day. | Gradually worsening.
    aggravating: Bright light really hurts, and so does focusing up close. | Bright light, and reading.
    relieving: Sunglasses and a dim room. Bright light really hurts. | Keeping the curtains drawn.
    treatments-tried: I've used chloramphenicol drops from the chemist for two days. No change. | Antibiotic drops, which haven't helped.
    previous-episodes: I had something similar two years ago, in the other eye. I was abroad, and got drops that made the pupil huge. | Once, in the other eye.
  photophobia:
    answer: Bright light is really painful. It hurts the bad eye even when it shines in the good one. | I can't stand bright light.
    onset: Since the second day. | Two days.
    severity: I've been wearing sunglasses indoors. | It's the worst part.
  red-eye:
    answer: It's red, mostly round the coloured part. It waters, but there's no pus and it isn't stuck in the mornings. | Red and watery, with no pus.
    onset: Three days. | Since it began.
    site: Only the left. | The left eye.
  vision:
    answer: The left's slightly hazy. I can still read with it. | A bit hazy on that side.
    onset: Since yesterday. | A day or so.
    severity: It's mild. | Only slight.
  back-pain:
    answer: My lower back's been bad for years. It's stiff for an hour every morning, and better once I'm moving. | It's stiff every morning, and eases with activity.
    onset: Since my mid-twenties. | About ten years.
    site: Low down, and into one buttock or the other. | Lower back and buttocks.
    relieving: Exercise and ibuprofen. Rest makes it worse. | Moving about.
    timing: It wakes me at about five most days. | Early mornings.
  stiffness:
    answer: My lower back's stiff for an hour or more every morning. | Stiff every morning, in the back.
    onset: About ten years. | Since my twenties.
    relieving: A hot shower and moving around. | Activity.

answers:
  complaint: I've got a sore eye that isn't getting better. The pharmacist said to come here. | It's my eye. It's been sore for a few days.
  tell-more: I thought it would clear by itself, but it's going the wrong way. | It just isn't settling.
  ideas: Conjunctivitis, I assumed. | An infection, probably.
  concerns: I need my eyes for work, so I'd hate any lasting damage. | Whether it'll affect my sight.
  expectations: Stronger drops, I suppose. | Something that works.
  impact: I've had to stop work. I can't look at the bench. | I can't do close work.
  visual-phenomena: I've had no haloes, flashes or floaters. | No haloes or anything like that.
  double-vision: I'm not seeing double. | No.
  injury: Nothing's hit it or gone in it, and I've never worn contact lenses. | No injury, and no contact lenses.
  headache: Only a slight ache over that eye. | No real headache.
  facial-pain: Just a little in the brow. My sinuses are fine. | Only by the eye.
  nausea-vomiting: I haven't felt sick. | No nausea.
  fever: I've had no fever. | None.
  neck-stiffness: My neck's fine. | No neck trouble.
  joint-pain: My knees, hands and so on are fine. It's only my lower back, which is stiff every morning. | Nothing in my limbs, just the stiff back.
  rash: I've no rash or psoriasis. | My skin's clear.
  mouth: I don't get mouth ulcers or cold sores. | Neither.
  diarrhoea: I've had no diarrhoea or blood. | My gut's fine.
  dysuria: It doesn't sting to pass water. | No stinging.
  genital-symptoms: I've no discharge or sores. | Nothing like that.
  cough: I've no cough. | My chest's fine.
  weight-change: My weight's steady. | No change.
  sleep: I tend to wake early and have to get up and walk about. | I'm an early waker.
  recent-illness: I've had no colds or stomach bugs. | Nothing lately.
  sick-contacts: Nobody round me has a red eye. | No one else.
  medical-history: Nothing that's been diagnosed. | No conditions on record.
  atopy: I don't get hay fever. | No.
  surgery: I've had no operations. | None.
  previous-care: I've only seen the pharmacist. | Nobody else yet.
  medication: I take nothing on prescription. | No regular medicines.
  supplements: Chloramphenicol drops, and ibuprofen quite often. | Just the drops and ibuprofen.
  anti-inflammatories: I take ibuprofen a few times a week, for aches. | Fairly often, yes.
  antibiotics: Only the chloramphenicol drops. | Just eye drops.
  allergies: I have no allergies. | None.
  family-history: My dad's spine has fused, so he can't turn his head. I don't know the name for it. | Dad has a fused spine.
  smoking: I don't smoke. | Never have.
  alcohol: A few pints at the weekend. | About six units a week.
  recreational-drugs: I don't take drugs. | No.
  occupation: I repair violins. | I'm a violin restorer.
  exposures: Some wood dust and varnish, but I wear goggles. | Nothing's splashed.
  living-situation: I live with my partner. | With my partner, Anna.
  support: My partner can help with drops. | I've help at home.
  sexual-history: I've had one partner for seven years. | Just Anna.
  travel: I've not been abroad for two years. | No recent travel.
  diet: I eat a normal diet. | Nothing unusual.
  exercise: I swim most days. I feel worse if I don't. | Swimming.
  immunisation: I'm up to date with vaccines. | All done.
  driving: I drive, but not this week. | Normally, yes.
  itch: Nothing's itchy, the eye or my skin. | No itching.
  contact-lenses: I've never worn contact lenses, and I don't need glasses. | No contact lenses or glasses, ever.
  eye-history: I had something similar in the other eye two years ago. It cleared with drops. | Just one attack, in the other eye.

findings:
  photophobia:
    label: Marked photophobia
    weight: 3
    topics: [photophobia, eye-pain.aggravating, eye-pain.relieving]
    tells: [bright light]
    why: An inflamed iris hurts whenever it constricts, even when light enters the other eye.
    question: Are you sensitive to light?
    nudge: Ask how he gets on with light.
    direction: It shows whether the moving parts inside the eye are involved.
  ache:
    label: A deep ache rather than grittiness
    weight: 1
    topics: [eye-pain.character]
    tells: [deep ache]
    why: Surface disease feels gritty; inflammation within the eye aches.
    question: What does the pain feel like?
    nudge: Ask what kind of soreness it is.
    direction: The quality tells you how deep the problem lies.
  no-discharge:
    label: Red around the iris, with no discharge
    weight: 2
    topics: [red-eye]
    tells: [no pus]
    why: Redness at the limbus without stickiness is not conjunctivitis.
    question: Is the eye red or sticky?
    nudge: Ask how the eye looks and whether anything comes from it.
    direction: It tests his own idea of what this is.
  blurred:
    label: Slightly blurred vision
    weight: 2
    topics: [vision]
    tells: [hazy]
    why: Conjunctivitis does not reduce vision.
    question: Has your vision changed?
    nudge: Ask about his sight.
    direction: Any change makes a red eye more serious.
  recurrent:
    label: A similar attack in the other eye
    weight: 1
    topics: [eye-pain.previous-episodes, eye-history]
    tells: [other eye]
    why: Attacks that alternate between the eyes are typical of HLA-B27 disease.
    question: Have you had anything like this before?
    nudge: Ask whether this is the first time.
    direction: A recurrence would justify looking for an underlying cause.
  back:
    label: Lower back stiff every morning
    weight: 3
    topics: [back-pain, stiffness, joint-pain]
    tells: [every morning]
    why: Morning stiffness that eases with exercise suggests undiagnosed axial spondyloarthritis.
    question: Do you get any back pain?
    nudge: Look beyond the eye. Ask about his spine and joints.
    direction: An eye can be the first thing to bring a wider disease to a doctor.
  family:
    label: Father has a fused spine
    weight: 1
    topics: [family-history]
    tells: [fused]
    why: It suggests ankylosing spondylitis, and so HLA-B27, in the family.
    question: Do any illnesses run in your family?
    nudge: Ask about his parents' health.
    direction: Some inflammatory conditions share an inherited marker.
  no-lenses:
    label: Has never worn contact lenses
    weight: 1
    topics: [injury, contact-lenses]
    tells: [contact lenses]
    why: Lenses or an injury would raise the chance of a corneal ulcer, which steroids make worse.
    question: Do you wear contact lenses?
    nudge: Ask about anything that he puts in the eye, or that could have hurt it.
    direction: Damage to the cornea gives similar symptoms and needs the opposite treatment.

examination:
  eyes:
    finding: Acuity right 6/5, left 6/9. The left eye is red in a ring around the cornea, which is clear. Its pupil is small, slightly irregular and sluggish. Light in either eye hurts the left. No discharge.
    required: Ciliary flush and a small, irregular pupil point to the iris.
    nudge: Record his acuity, see where the redness is deepest, and compare the pupils.
  spine:
    finding: Lumbar flexion is reduced, with a Schober's increase of 3 cm. Both sacroiliac joints are tender. Straight leg raise is painless.
    required: It looks for the associated spondyloarthritis.
    nudge: Examine beyond the eye. See how well he bends.
  cranial-nerves: {finding: "The left pupil is small, irregular and sluggish. No ptosis. Fields and eye movements full. The other nerves are normal."}
  meningism: {finding: Neck supple and Kernig's sign negative. Light hurts the left eye only.}

values: {eye-pressure-right: 15, eye-pressure-left: 11, crp: 16}

tests:
  slit-lamp:
    essential: Cells in the anterior chamber make the diagnosis, and staining excludes a dendritic ulcer.
    nudge: Use a narrow beam and high magnification, with fluorescein.
    report: Cells 3+ and flare in a deep left anterior chamber. Fine deposits on the back of the cornea. The iris is stuck to the lens at one point. No corneal staining or hypopyon.
  tonometry:
    essential: It excludes angle closure and gives a baseline before steroids.
    nudge: Measure the pressure in any painful red eye.
  dilated-fundoscopy:
    essential: Inflammation at the back of the eye would need different treatment.
    nudge: Make sure that the back of the eye is not involved.
    report: The left pupil dilates unevenly. The vitreous is clear, and the retina, disc and macula are normal.
  hla-b27:
    reasonable: It is indicated with recurrent attacks or inflammatory back pain.
    report: Positive.
  mri-sacroiliac:
    reasonable: It confirms the associated disease, and rheumatology can arrange it.
    report: Marrow oedema and erosions in both sacroiliac joints.
  hip-xray:
    reasonable: A pelvic film may show established sacroiliac disease.
    report: Sclerosis and erosion of both sacroiliac joints. The hips are normal.
    picture: {sacroiliitis: true}
  mri-spine:
    reasonable: It looks for spinal inflammation.
    report: Marrow oedema at the corners of several lumbar vertebrae. No compression.
  ct-head:
    inappropriate: The eye explains the photophobia, and he has no neurological sign.
reasonableTests: [syphilis-serology, chest-xray, ace, igra, spine-xray, sti-screen, ana]

diagnosis:
  title: Anterior uveitis
  code: H20
  synonyms: [iritis, uveitis, acute anterior uveitis, iridocyclitis, acute iritis, HLA-B27 uveitis]
  giveaways: [uvea]
  for:
    finding.photophobia: Consensual photophobia
    finding.back: Inflammatory back pain
    exam.eyes: Ciliary flush and a small pupil
    test.slit-lamp: Cells and flare

rivals:
  - title: Conjunctivitis
    for: {answer.red-eye: A red and watery eye}
    against: {finding.no-discharge: No discharge, finding.blurred: Reduced vision}
  - title: Acute angle-closure glaucoma
    for: {finding.ache: An aching eye with blurring}
    against: {exam.eyes: A small pupil and clear cornea, test.tonometry: Normal pressure}
  - title: Keratitis
    for: {finding.photophobia: Pain with photophobia}
    against: {finding.no-lenses: No contact lenses, test.slit-lamp: No staining}

management:
  actions:
    steroid:
      label: Start intensive steroid drops, then taper
      weight: 3
      wordings: [steroid drops, topical steroid, prednisolone drops, dexamethasone drops, Pred Forte, Maxidex, corticosteroid]
    dilate:
      label: Dilate the pupil to ease pain and prevent adhesions
      weight: 3
      wordings: [cyclopentolate, cycloplegic, mydriatic, atropine, dilating drops]
    eye-review:
      label: Treat under ophthalmology, rechecking the pressure within a week
      weight: 2
      wordings: [ophthalmology, ophthalmologist, eye clinic, recheck pressure]
    rheumatology:
      label: Refer for his back
      weight: 2
      wordings: [rheumatology, rheumatologist, HLA-B27, investigate spondyloarthritis, ankylosing spondylitis]
    advice:
      label: Advise on comfort, driving and coming early with a recurrence
      weight: 1
      wordings: [sunglasses, analgesia, safety-net, avoid driving, return if worse]
  harmful:
    constrict:
      label: Constricting the pupil
      penalty: 2
      why: It worsens the pain and encourages adhesions.
      wordings: [pilocarpine, miotic]
    anaesthetic:
      label: Anaesthetic drops to take home
      penalty: 2
      why: They damage the cornea and hide deterioration.
      wordings: [anaesthetic drops, tetracaine, proxymetacaine]
  modelPlan: Ophthalmology to see him today. Start prednisolone drops 1% hourly, tapering over six weeks, and cyclopentolate three times daily. Stop the chloramphenicol. Sunglasses and analgesia, and avoid driving while blurred. Review within a week to recheck pressure and inflammation. Refer to rheumatology for his back. He should come the same day if it recurs.

hints:
  thinking:
    - {needs: [], leadsTo: finding.photophobia, text: "Most sore eyes are harmless. Pain, a change in sight and the reaction to light pick out those that are not."}
    - {needs: [finding.photophobia], leadsTo: test.slit-lamp, text: "That points to the cornea or to what lies just behind it. Only magnification will tell them apart."}
    - {needs: [finding.recurrent], leadsTo: finding.back, text: "Two attacks in a young man suggest a cause elsewhere. Go through his skeleton, gut and skin."}
  historyDone: The eye hurts when its pupil moves, it has happened before, and his back and his father's belong to the same story.
  examinationDone: The redness is deepest at the edge of the cornea and the pupil is small and misshapen. Think what is sticking.
  investigationsDone: The fluid in the front chamber should be empty. The cornea, pressure and retina are normal, which places the inflammation.

teaching: An aching, photophobic red eye with a small pupil and no discharge is anterior uveitis, and needs a slit lamp within a day. Stain the cornea before giving steroids, since they worsen herpetic ulcers. About half of patients carry HLA-B27, so ask about back pain, bowels and skin.

format: 1
id: sanjay-birchall
title: The dizziness keeps coming back
specialty: Eyes and ENT
difficulty: 2
presentation: dizziness
hintPool: 4

patient: {name: Sanjay Birchall, age: 47, sex: male, manner: calm}
setting: Outpatient clinic, 15:10
briefing: Referred by his GP with recurrent dizziness. He feels fairly well today and has brought a diary.
vitals: {heartRate: 70, bloodPressure: 128/78, respiratoryRate: 14, oxygenSaturation: 99, temperature: 36.6}

topics:
  spinning:
    name: Spinning or faintness
    examples: [Does the room spin?, Is the room spinning?, Does the room go round?]

symptoms:
  dizziness:
    answer: Yes, I get attacks of dizziness. | I have dizzy attacks, yes.
    onset: The first was nine months ago, and the latest was five days ago. | They began nine months back.
    onset-speed: Each builds over a few minutes. | Quite quickly, within minutes.
    trigger: They come unprovoked. I've been at my desk, and once watching television. | They're unprovoked, as far as I can tell.
    character: The room whirls round, even with my eyes shut. | A fierce whirling.
    severity: I can't stand. I lie on the floor until it's over. | Completely disabling.
    timing: Each lasts two to four hours. I've had seven, with clear weeks between. | Two to four hours at a time.
    progression: They're getting closer together. Three were in the last two months. | More frequent lately.
    aggravating: They start unprovoked, though moving is worse once one's under way. Possibly tiredness plays a part. | They seem unprovoked.
    positional: They're unprovoked by position. Turning in bed or standing up doesn't start one. | Unprovoked by any posture.
    exertional: Exercise doesn't bring them on. | No link with effort.
    relieving: Only lying still and waiting. | Time, really.
    treatments-tried: I tried some travel sickness pills, but couldn't keep them down. | Travel pills, without success.
    previous-episodes: Seven in all, and nothing before this year. | Seven attacks so far.
  hearing:
    answer: My left ear goes muffled around each attack, especially for deep voices. It recovers, though lately not quite fully. | The left side goes muffled, then improves.
    onset: Since the second or third attack. | About seven months.
    site: Only the left. | The left ear.
    timing: It dips for a day or two each time. | It comes and goes.
    progression: It's a little worse overall. | Slowly declining.
  tinnitus:
    answer: There's a low roaring in my left ear, like the sea. It swells before an attack. | A roaring on the left.
    onset: About eight months. | Most of this year.
    character: A steady roar. It doesn't pulse. | Low and continuous.
    timing: It's faint most days, and loud around an attack. | It varies.
  ear-pain:
    answer: No pain or discharge, but my left ear feels full beforehand, as it does on a plane. | It feels full, rather than sore.
    onset: Since the attacks began. | Nine months or so.
    timing: For an hour or so before each one. | Just ahead of an attack.
  nausea-vomiting:
    answer: I vomit repeatedly during an attack. | I'm very sick with them.
    onset: With every attack since the first. | From the start.
    timing: Only during attacks. | Never in between.
  balance:
    answer: I can't walk during an attack, and I'm a little unsteady the next day. Otherwise I'm normal. | Only around the attacks.
    onset: Since they began. | Nine months.
  sweating:
    answer: I go clammy during an attack. | Only in an attack.
    onset: Since they began. | Each time.

answers:
  complaint: I keep having attacks of dizziness. I'd like to understand why. | The dizziness keeps coming back.
  tell-more: Each time I think it was the last, and then there's another. I've started writing them down. | It's the unpredictability that's difficult.
  ideas: I was told it was a viral thing, but surely not seven times. | Something in the ear, I assume.
  concerns: I'd like to be sure it isn't a tumour, and I worry about having one somewhere unsafe. | A tumour, and being caught out by an attack.
  expectations: A diagnosis, and some way of preventing them. | Something to stop them coming.
  impact: I've lost a dozen working days, and I've stopped going up scaffolding. | It's affecting my work.
  headache: I get no headache with them, and I've never had migraine. | No headache or migraine.
  photophobia: Light doesn't trouble me. | I'm not sensitive to light.
  visual-phenomena: I've had no zigzags or flashes. | No aura of any kind.
  vision: Things blur during an attack. My sight's otherwise normal. | My eyesight's fine.
  double-vision: I've never seen double. | No double vision.
  weakness: I've had no weakness of my face or limbs. | No weakness at all.
  numbness: I've no numbness, in my face or elsewhere. | None.
  speech: My speech is unaffected. | No slurring.
  fainting: I've never lost consciousness or dropped to the ground. | No blackouts.
  palpitations: I've had no palpitations. | None.
  colour-change: I'm told I go pale in an attack. | Only during one.
  fatigue: I'm drained for a day afterwards, and otherwise fine. | Only after an attack.
  vomit-content: It's just food and fluid. | Nothing unusual.
  injury: I've had no head injury. | No injuries.
  recent-illness: I've had no colds or ear infections. | Nothing recently.
  anxiety: I'm wary, but I wouldn't say anxious. | Just cautious.
  stress: Work's been fairly pressured this year. | A moderate amount.
  medical-history: I've no other conditions. | I'm otherwise healthy.
  surgery: I've had no operations, on my ears or otherwise. | None.
  previous-care: I've seen the GP twice. I've had no tests. | Only the GP.
  medication: I take nothing regularly. | No medicines.
  supplements: Only the travel sickness pills. | Nothing else.
  allergies: I have no allergies. | None.
  family-history: There's no deafness or migraine in the family. | Nothing relevant.
  smoking: I don't smoke. | Never have.
  alcohol: About six units a week. | A few beers.
  recreational-drugs: I don't use drugs. | No.
  caffeine: Four or five coffees a day. | Quite a lot of coffee.
  diet: Fairly good, though I do like salty snacks. | A bit heavy on salt.
  occupation: I'm a building surveyor. | I survey buildings.
  exposures: I'm not around much loud noise, and I wear protection on site. | Nothing significant.
  driving: I drive to sites most days. I haven't told the DVLA. | Yes, I drive to sites daily.
  living-situation: I live with my wife and teenage son. | With my family.
  support: My wife collects me when it happens. | My wife's very good.
  exercise: I play badminton and swim. | Badminton, mostly.
  travel: I've not flown or dived this year. | No travel.
  immunisation: My vaccinations are up to date. | All done.
  sexual-history: I'm married, with no other partners. | Just my wife.
  spinning: Yes, the room whirls round. I don't feel faint. | It's a definite whirling.

findings:
  vertigo:
    label: Rotatory vertigo
    weight: 1
    topics: [dizziness.character, spinning]
    tells: [whirls, whirling]
    why: It places the problem in the vestibular system.
    question: What does the dizziness feel like?
    nudge: Have him describe an attack without using the word dizzy.
    direction: Faintness and a sense of motion lead to different organs.
  hours:
    label: Attacks last two to four hours
    weight: 3
    topics: [dizziness.timing]
    tells: [two to four hours]
    why: The diagnosis needs at least two attacks of between 20 minutes and 12 hours.
    question: How long does each attack last?
    nudge: His diary will say how long each one goes on.
    direction: Seconds, hours and days each suggest a different cause.
  spontaneous:
    label: Attacks are spontaneous
    weight: 1
    topics: [dizziness.trigger, dizziness.aggravating, dizziness.positional]
    tells: [unprovoked]
    why: Positional vertigo always has a trigger.
    question: Does anything bring the attacks on?
    nudge: Ask what he is doing when they begin.
    direction: Whether a movement starts them divides the causes in two.
  hearing:
    label: Fluctuating hearing loss on the left
    weight: 3
    topics: [hearing]
    tells: [muffled]
    why: Fluctuating low-frequency loss in one ear is the defining feature.
    question: Have you noticed any change in your hearing?
    nudge: Ask how he hears, during attacks and between them.
    direction: Balance has a next-door neighbour in the inner ear.
  tinnitus:
    label: Roaring tinnitus on the left
    weight: 2
    topics: [tinnitus]
    tells: [roaring]
    why: Low-pitched tinnitus that swells with attacks identifies the ear.
    question: Do you get any ringing in your ears?
    nudge: Ask about sounds that only he can hear.
    direction: It may tell you which side is at fault.
  fullness:
    label: Fullness in the ear before attacks
    weight: 2
    topics: [ear-pain]
    tells: [feels full]
    why: Aural fullness reflects the swelling of the endolymphatic space.
    question: Do you get any pain or pressure in your ears?
    nudge: Ask how his ears feel.
    direction: Some attacks give a local warning.
  no-migraine:
    label: No headache or migraine
    weight: 1
    topics: [headache]
    tells: [no headache]
    why: Vestibular migraine is the commonest cause of spontaneous vertigo lasting hours.
    question: Do you get headaches?
    nudge: Ask about headaches, now or in the past.
    direction: The main rival for attacks like these comes from the brain.
  driving:
    label: Drives for work
    weight: 1
    topics: [driving]
    tells: [drive to sites]
    why: Sudden, disabling vertigo must be reported to the DVLA.
    question: Do you drive?
    nudge: Ask how he gets about.
    direction: An attack in the wrong place would endanger others.

examination:
  ent:
    finding: Canals and drums normal, with no effusion or attic crust. Weber's test goes to the right. Air conduction is better than bone on both sides.
    required: It excludes middle ear disease and shows a left sensorineural loss.
    nudge: Look at the drums and use a tuning fork.
  cranial-nerves:
    finding: A whisper is missed on the left. No nystagmus. Corneal reflexes, facial sensation and facial power normal.
    required: Fifth or seventh nerve signs would suggest a cerebellopontine angle tumour.
    nudge: Test the nerves that run beside the eighth.
  gait:
    finding: Normal gait and coordination. Romberg's test negative. Marching with eyes shut, he turns slowly to the left.
    required: It excludes cerebellar disease.
    nudge: Check his gait and coordination.

tests:
  audiometry:
    essential: Documented low-frequency sensorineural loss makes the diagnosis definite.
    nudge: Measure what each ear can hear.
    report: Left sensorineural loss of 45 dB at 250 and 500 Hz, rising to near normal at 2 kHz. The right ear and both tympanograms are normal.
  mri-head:
    essential: One-sided sensorineural loss needs a vestibular schwannoma excluded.
    nudge: Consider detailed imaging of the nerves of hearing and balance.
    report: The brain, internal auditory canals and cerebellopontine angles are normal.
    picture: normal
  ct-head:
    inappropriate: It shows the eighth nerve and posterior fossa poorly.
  carotid-doppler:
    inappropriate: The carotids do not supply the balance system.
reasonableTests: [dix-hallpike, syphilis-serology, hints-exam, lipids]

diagnosis:
  title: Ménière's disease
  code: H81.0
  synonyms: [Meniere's disease, Meniere's, Meniere disease, Menieres, Meniere's syndrome, endolymphatic hydrops]
  giveaways: [Meniere, hydrops, endolymph]
  for:
    finding.hours: Attacks lasting hours
    finding.hearing: Fluctuating hearing loss
    finding.tinnitus: Tinnitus in the same ear
    test.audiometry: Low-frequency sensorineural loss

rivals:
  - title: Vestibular migraine
    for: {finding.hours: Spontaneous attacks of hours}
    against: {finding.no-migraine: No migraine, test.audiometry: One-sided hearing loss}
  - title: Benign paroxysmal positional vertigo
    for: {finding.vertigo: Recurrent vertigo}
    against: {finding.spontaneous: No trigger, finding.hours: Far too long}
  - title: Vestibular schwannoma
    for: {finding.tinnitus: One-sided tinnitus and deafness}
    against: {finding.hearing: The hearing recovers, test.mri-head: Normal scan}

management:
  actions:
    prevent:
      label: Offer a trial of betahistine
      weight: 3
      wordings: [betahistine, Serc, histamine analogue, betahistine prophylaxis]
    attacks:
      label: Give a short-term antiemetic for attacks
      weight: 3
      wordings: [prochlorperazine, Buccastem, cinnarizine, cyclizine, promethazine, antiemetic, vestibular sedative]
    driving:
      label: Tell him to stop driving and inform the DVLA
      weight: 2
      wordings: [DVLA, stop driving, driving advice, avoid driving]
    lifestyle:
      label: Advise on salt, caffeine, heights and swimming
      weight: 1
      wordings: [low salt, reduce salt, reduce caffeine, avoid heights, lifestyle advice]
    hearing:
      label: Support his hearing and tinnitus
      weight: 1
      wordings: [audiology, hearing aid, tinnitus therapy, repeat audiogram]
    escalate:
      label: Follow up in ENT, with injections if attacks continue
      weight: 1
      wordings: [ENT, intratympanic, otology, vestibular rehabilitation]
  harmful:
    destroy:
      label: Destructive treatment as a first step
      penalty: 2
      why: It sacrifices hearing before simple measures have been tried.
      wordings: [labyrinthectomy now, vestibular nerve section, list for labyrinthectomy]
  modelPlan: Explain the condition and the normal scan. Buccal prochlorperazine for attacks only, for a few days at most. Trial betahistine 16 mg three times daily. Reduce salt and caffeine, avoid heights and do not swim alone. He must stop driving and inform the DVLA. Audiology for hearing and tinnitus support. ENT review in three months, with intratympanic steroid if attacks continue.

hints:
  thinking:
    - {needs: [], leadsTo: finding.hours, text: "Recurrent dizziness is sorted by timing and triggers. Start with the length of one attack."}
    - {needs: [finding.hours], leadsTo: finding.hearing, text: "Attacks of that length come from the inner ear or from migraine. The ear would give other symptoms."}
    - {needs: [finding.hearing], leadsTo: test.audiometry, text: "One side is affected. Which frequencies have gone will tell you more."}
  historyDone: Three symptoms in one ear rise and fall together with each attack. Think of pressure building in a closed space.
  examinationDone: The drum is normal and the fork goes to the good side, so the loss is in the cochlea or its nerve.
  investigationsDone: Age and noise take the high notes first. He has lost the low ones, and the nerve is clear.

teaching: Ménière's disease is spontaneous vertigo lasting 20 minutes to 12 hours, with fluctuating hearing loss, tinnitus and fullness in one ear. Confirm the low-frequency loss and exclude a schwannoma with MRI. Keep vestibular sedatives for attacks. Betahistine is usual, though the evidence is weak. Always ask about driving.

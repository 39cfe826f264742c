format: 1
id: joanna-mbeki
title: My wife is acting strangely
specialty: Emergency medicine
difficulty: 3
presentation: confusion
hintPool: 5

patient: {name: Joanna Mbeki, age: 46, sex: female, manner: anxious, speaker: {name: Simon Mbeki, relation: husband}}
setting: Emergency department, 20:30
briefing: Brought in by her husband. She keeps trying to leave the cubicle, and the triage nurse has asked whether to call the mental health team.
vitals: {heartRate: 104, bloodPressure: 134/80, respiratoryRate: 18, oxygenSaturation: 98, temperature: 37.9, gcs: 14}

topics:
  personality:
    name: Change of personality
    examples: [Any change in personality?, Has her personality changed?, Is this out of character?, What is she normally like?]

symptoms:
  confusion:
    answer: Yes, she's confused and behaving so oddly. It's like she's someone else. | She's not herself at all.
    onset: Since yesterday morning. | About a day and a half.
    onset-speed: It's come on over hours. | Over a day or so.
    trigger: Nothing happened. No row, no bad news. She'd just been off work poorly. | I can't think of anything.
    character: She swore at our daughter and put her shoes in the oven. She's the gentlest person, it's a total change of personality. | Her whole personality has changed.
    severity: She didn't recognise our street. | It's really bad.
    timing: It's all the time now, with sleepy patches. | She's never properly clear.
    progression: She's much worse than this morning. | Worse by the hour.
    aggravating: Being asked things makes her cross. | Noise and questions.
    relieving: Nothing calms her for long. | Nothing helps.
    treatments-tried: I gave her paracetamol at six. | Only paracetamol.
    previous-episodes: Never, nothing remotely like it. | No, not ever.
  fever:
    answer: She's been running a fever for four days, 39 this afternoon before I gave her paracetamol. | Yes, a fever, up to 39.
    onset: For four days. | Four days ago.
    timing: It drops with paracetamol and comes back. | Up and down.
  headache:
    answer: She's had a pounding head for days. She doesn't usually get them. | A pounding head.
    onset: Four days. | It started four days ago.
    onset-speed: It built up over a day. | Gradually.
    site: At the front, more on the left. | Her forehead and left temple.
    severity: Bad enough to keep her in bed. | Pretty severe.
  seizure:
    answer: Not a fit as such. But twice today she stared, smacking her lips and fiddling with her buttons, and I couldn't reach her. Does that count? | Two blank spells, smacking her lips.
    onset: At lunchtime, and again about five. | Both today.
    timing: About a minute each, and she was sleepy after. | A minute or so.
  smell-taste:
    answer: She keeps saying she can smell burning rubber. There's nothing there. | She smells burning rubber.
    onset: Since yesterday. | A day or so.
    timing: In short bursts. | For a few seconds at a time.
  psychosis:
    answer: She isn't hearing voices, but she keeps smelling burning rubber that isn't there. | Only the burning rubber smell.
    onset: Since yesterday. | A day or so.
  speech:
    answer: She's using the wrong words. She called the kettle a ladder. It's not slurred. | The wrong words come out.
    onset: Since this morning. | Today.
  memory:
    answer: She asks the same thing over and over. Her memory's normally better than mine. | Nothing's staying in.
    onset: Since yesterday. | A day or two.
  nausea-vomiting:
    answer: She was sick once. | One vomit.
    onset: This morning. | Early today.
  fatigue:
    answer: She's been wiped out. | She's exhausted.
    onset: Four days. | Since she took to her bed.
  appetite:
    answer: She's barely eaten. | She's off her food.
    onset: Three or four days. | Most of the week.
  concentration:
    answer: She can't attend to anything. | She can't focus.
    onset: Since yesterday. | A day or so.

answers:
  complaint: My wife's acting so strangely. This isn't her. Please, something's really wrong. | She's behaving bizarrely, and I'm frightened.
  tell-more: On Monday she was running a department, and now look at her. I don't understand it. | It's all happened so fast.
  ideas: Is it a breakdown? Or a brain tumour? | I thought some sort of breakdown.
  concerns: I'm scared she'll be locked up, or that I won't get her back. | That I'm losing her.
  expectations: Please scan her head, or something. | I want her tested, not just sedated.
  impact: I can't leave her for a second. The children are terrified. | She isn't safe alone.
  neck-stiffness: She hasn't complained of her neck. | It doesn't seem stiff.
  photophobia: Light doesn't seem to bother her. | She's not shielding her eyes.
  rash: She has no rash. I looked. | No spots or blisters.
  mouth: She has no ulcers or cold sores at the moment. | Nothing round her mouth.
  weakness: She's moving everything, and her face looks even. | No weakness.
  fainting: She hasn't collapsed. | No faints.
  injury: She hasn't hit her head. | No injury.
  cough: She has no cough. | Her chest's clear.
  urinary: She's not mentioned her waterworks. | No problems there.
  ear-pain: She's had no earache. | Her ears are fine.
  sweating: She's been sweaty on and off. | A bit, yes.
  night-sweats: She's been sweaty at night this week, never before. | Only this week.
  sleep: She's been sleeping far more than usual. | She keeps dropping off.
  fluid-intake: She's had a few glasses of water today. | Not very much.
  mood: She was perfectly happy last week. | She's not been low.
  elevated-mood: She's not been high or spending. | Nothing like that.
  stress: Work's busy, but no more than usual. | No special stress.
  harm-to-others: She's been rude, but she hasn't hurt anyone. | No violence.
  recent-illness: We thought she had flu this week. Nothing before that. | Only this week's illness.
  mental-health-history: She's never had any psychiatric trouble, not even after the babies. | No psychiatric history at all.
  medical-history: She's healthy. No epilepsy, and nothing psychiatric. | Nothing, physical or psychiatric.
  steroids: She's not on steroids, and her immune system's fine. | Nothing like that.
  surgery: She had a caesarean with our second. | One caesarean.
  admissions: Only to have the children. | Just the births.
  medication: She takes no medicines. | Nothing regular.
  supplements: She's had paracetamol, at the proper dose. I've been giving it. | Only paracetamol.
  allergies: She has no allergies. | None.
  family-history: There's no mental illness or epilepsy in her family. | Nothing that I know of.
  smoking: She's never smoked. | No.
  alcohol: She has a glass of wine at the weekend. | One or two a week.
  recreational-drugs: She's never touched drugs. I'm certain. | Never touched them.
  last-period: Her last period was about two weeks ago. | A fortnight ago, I think.
  periods: Her periods are still regular. | Monthly, as usual.
  pregnancy: She can't be pregnant. I've had a vasectomy. | No, she isn't.
  contraception: I've had a vasectomy, so she uses nothing. | My vasectomy.
  obstetric-history: We've two children, twelve and fifteen. | Two pregnancies.
  sexual-history: We've been married eighteen years, and there's nobody else. | Just me.
  occupation: She's head of science at a secondary school. | She's a teacher.
  living-situation: She lives with me and our two children. | The four of us.
  support: Her sister's with the children. | We've family nearby.
  travel: She's not been abroad for two years. | No recent travel.
  sick-contacts: None of us is ill. | Nobody else.
  immunisation: She's had all her vaccines. | Up to date.
  diet: She normally eats well. | A normal diet.
  driving: She drives to work, but not this week. | Yes, normally.
  personality: It's a total change of personality. She's the gentlest person, and she swore at our daughter and put her shoes in the oven. | She's normally so calm and kind. It's like a different personality.

findings:
  fever:
    label: Four days of fever
    weight: 3
    topics: [fever]
    tells: [fever]
    why: Fever with altered behaviour is a brain infection until shown otherwise. Paracetamol has masked it.
    question: Has she had a fever?
    nudge: Ask about her temperature at home.
    direction: One reading in triage may not tell the whole story.
  headache:
    label: New headache
    weight: 2
    topics: [headache]
    tells: [pounding]
    why: Headache before a change in behaviour points to an organic cause.
    question: Has she had a headache?
    nudge: Ask whether she complained of her head before this.
    direction: Physical symptoms beforehand would argue against a psychiatric cause.
  seizures:
    label: Blank spells with lip-smacking
    weight: 3
    topics: [seizure]
    tells: [smacking]
    why: These are focal seizures with impaired awareness, arising in the temporal lobe.
    question: Has she had any fits or seizures?
    nudge: Ask about fits, or anything like one.
    direction: Not every seizure is a convulsion, so ask about lesser spells too.
  smell:
    label: Smells something that is not there
    weight: 2
    topics: [smell-taste, psychosis]
    tells: [burning rubber]
    why: Olfactory hallucinations come from the medial temporal lobe and are rare in psychosis.
    question: Has she had any hallucinations?
    nudge: Ask whether she has sensed things that are not there.
    direction: The kind of false perception tells you where it comes from.
  dysphasia:
    label: Uses the wrong words
    weight: 2
    topics: [speech]
    tells: [wrong words]
    why: Dysphasia is a focal sign of the dominant hemisphere, easily mistaken for confusion.
    question: Has her speech changed?
    nudge: Ask about her speech.
    direction: Muddled talk may be a fault of language rather than thought.
  personality:
    label: Swearing and bizarre acts, quite out of character
    weight: 1
    topics: [confusion.character, personality]
    tells: [personality]
    why: The limbic system is the main target of this virus.
    question: What is the confusion like?
    nudge: Ask for examples of how she has been behaving.
    direction: The details show which functions are disturbed.
  no-psychiatric:
    label: No psychiatric history
    weight: 1
    topics: [mental-health-history, medical-history]
    tells: [psychiatric]
    why: A first psychosis over two days at 46 is rarely primary.
    question: Has she had any mental health problems before?
    nudge: Ask about her mental health in the past.
    direction: Check whether triage's idea has anything behind it.
  no-drugs:
    label: No drug use
    weight: 1
    topics: [recreational-drugs]
    tells: [never touched]
    why: Intoxication is a common cause of agitation with a raised temperature.
    question: Does she use recreational drugs?
    nudge: Ask about substances.
    direction: Toxic causes need excluding in any sudden change of behaviour.

examination:
  general: {finding: "Flushed, warm and restless, with drowsy spells. No rash or sign of injury."}
  cognition:
    finding: GCS 14 (E4 V4 M6). Disoriented. Fluent speech with word substitutions, and cannot name a watch or pen. Recalls none of three words.
    required: Disorientation, dysphasia and amnesia show that this is organic.
    nudge: Test her orientation, naming and recall.
  limb-neurology:
    finding: Slight right pronator drift, with brisker right reflexes. Power otherwise full. Plantars downgoing.
    required: A focal sign localises the problem and means imaging before lumbar puncture.
    nudge: Look for subtle differences between the sides.
  meningism:
    finding: Neck supple. No photophobia. Kernig's sign negative.
    required: It must be sought in any febrile, confused patient, though its absence excludes nothing.
    nudge: Check her neck.
  cranial-nerves: {finding: "Pupils equal and reactive. She seems to miss movement in the right upper field. Eye movements and face normal."}
  mental-state: {finding: "Irritable, disinhibited and distractible. Sniffs the air at times. No organised delusions or voices. No insight."}
  gait: {finding: Walks steadily but cannot follow the coordination tests.}

values: {sodium: 131, white-cells: 10.8, crp: 12, csf-pressure: 23, csf-white-cells: 148, csf-red-cells: 210, csf-protein: 0.92, csf-glucose: 3.6, glucose: 5.8}

tests:
  lumbar-puncture:
    essential: CSF PCR confirms the cause, once imaging shows that it is safe.
    nudge: Once it is safe, sample the fluid around the brain.
    report: Clear fluid. The white cells are 92% lymphocytes. No organisms on Gram stain. PCR detects HSV-1 DNA.
  ct-head:
    essential: Seizures and focal signs call for imaging before lumbar puncture.
    alternatives: [mri-head]
    nudge: Image her head before any needle goes in her back.
    report: Low density in the left temporal lobe and insula. No haemorrhage or shift. The basal cisterns are open.
    picture: {temporalOedema: left}
  capillary-glucose:
    essential: Hypoglycaemia causes odd behaviour and seizures, and CSF needs a paired glucose.
    alternatives: [glucose, vbg]
    nudge: Exclude the quickest reversible cause at the bedside.
  blood-cultures:
    essential: Bacterial infection cannot be excluded at the outset.
    nudge: Culture her blood before treatment starts.
  mri-head:
    reasonable: It is the most sensitive imaging.
    report: High signal and swelling in the left medial temporal lobe and insula, sparing the basal ganglia.
    picture: {temporalOedema: left}
  eeg:
    reasonable: It detects continuing subtle seizures.
    report: Periodic sharp discharges over the left temporal region, on a slow background.
  delirium-screen:
    reasonable: It shows that this is not a primary psychiatric illness.
    report: 4AT score 12.
  cognitive-test:
    reasonable: It records the deficit.
    report: Abbreviated mental test 2 out of 10, limited by dysphasia.
  phq-9:
    inappropriate: A mood questionnaire is meaningless in delirium, and loses time.
    report: She cannot complete it.
  visual-fields:
    inappropriate: She cannot cooperate, and it would delay treatment.
    report: Unreliable, but she misses targets in the right upper quadrant of each eye.
reasonableTests: [chest-xray, urine-drug-screen, ethanol-level, neuronal-antibodies, meningococcal-pcr, syphilis-serology, urine-culture, respiratory-virus-swab, ammonia, b12-folate, paracetamol-level, serum-osmolality, throat-swab, ct-venogram, salicylate-level]

diagnosis:
  title: Herpes simplex encephalitis
  code: B00.4
  synonyms: [HSV encephalitis, herpes encephalitis, viral encephalitis, encephalitis, HSV-1 encephalitis, herpetic encephalitis, HSV meningoencephalitis, HSE, meningoencephalitis, viral meningoencephalitis]
  giveaways: [herpes, HSV, aciclovir]
  for:
    finding.fever: Fever with altered behaviour
    finding.seizures: Temporal lobe seizures
    finding.dysphasia: Dysphasia
    test.lumbar-puncture: Lymphocytic CSF with a positive PCR

rivals:
  - title: Bacterial meningitis
    for: {finding.headache: Headache with fever and confusion}
    against: {exam.meningism: No meningism, test.lumbar-puncture: Lymphocytes and a normal glucose}
  - title: Acute psychosis
    for: {finding.personality: Bizarre behaviour}
    against: {finding.fever: Fever, finding.no-psychiatric: No past illness, exam.cognition: Disoriented and dysphasic}
  - title: Brain abscess
    for: {exam.limb-neurology: Focal signs with fever}
    against: {answer.ear-pain: No ear infection, test.ct-head: No ring lesion}

management:
  actions:
    aciclovir:
      label: Start IV aciclovir now, for at least 14 days
      weight: 3
      wordings: [aciclovir, acyclovir, IV antiviral, antivirals]
    seizures:
      label: Treat the seizures
      weight: 2
      wordings: [levetiracetam, antiepileptic, anticonvulsant, antiseizure, Keppra, lorazepam]
    antibiotics:
      label: Cover bacterial meningitis until the CSF excludes it
      weight: 1
      wordings: [ceftriaxone, cefotaxime, antibiotics, meningitis cover]
    kidneys:
      label: Hydrate and monitor renal function during treatment
      weight: 1
      wordings: [IV fluids, renal function, monitor U&E, hydration]
    specialists:
      label: Involve neurology and infection specialists
      weight: 1
      wordings: [neurology, neurologist, infectious diseases, microbiology]
    observe:
      label: Admit for neurological observations, with critical care if she declines
      weight: 1
      wordings: [neuro obs, admit, monitor GCS, ICU, critical care]
  harmful:
    psychiatric:
      label: Transferring her to psychiatric care
      penalty: 3
      why: Untreated, about seven in ten die.
      wordings: [psychiatric ward, psychiatric admission, Mental Health Act, crisis team]
    antipsychotic:
      label: Treating it with an antipsychotic
      penalty: 1
      why: It lowers the seizure threshold and hides a falling conscious level.
      wordings: [start olanzapine, start risperidone, start antipsychotic]
  modelPlan: Start IV aciclovir 10 mg/kg eight-hourly now, without waiting for results, and continue for at least 14 days. Give ceftriaxone until the CSF excludes bacteria. Load with levetiracetam. IV fluids and daily renal function and sodium. Admit with hourly neuro obs, treating her in her best interests, and call critical care if her GCS falls. Involve neurology and infectious diseases, and plan rehabilitation.

hints:
  thinking:
    - {needs: [], leadsTo: finding.fever, text: "Before calling any new behaviour a mental illness, ask how she was physically in the days before."}
    - {needs: [finding.fever], leadsTo: finding.seizures, text: "An infection may be outside the brain or in it. Look for signs of irritated cortex."}
    - {needs: [finding.seizures], leadsTo: finding.smell, text: "Those spells come from one lobe. Ask about the odd sensations that it can produce."}
    - {needs: [finding.fever, finding.seizures], leadsTo: test.lumbar-puncture, text: "The brain itself seems inflamed. Think which sample would name the cause, and what to start before it returns."}
  historyDone: Behaviour, language, smell and blank spells all map to one lobe, and a febrile illness came first.
  examinationDone: The neck is supple but the signs are focal. The trouble is in the substance of the brain more than its coverings.
  investigationsDone: Lymphocytes with a normal glucose suggest a virus. One virus favours the lobe that is abnormal on the scan.

teaching: Fever with a change in behaviour, language or consciousness, or with new seizures, is encephalitis until shown otherwise. Meningism and cold sores are usually absent, and CRP and early CT may be normal. Start IV aciclovir on suspicion, within six hours of arrival. An early negative PCR should be repeated if the picture fits.

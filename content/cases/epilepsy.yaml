format: 1
id: rhys-banerjee
title: Collapsed at home
specialty: Emergency medicine
difficulty: 2
presentation: collapse
hintPool: 4

patient: {name: Rhys Banerjee, age: 19, sex: male, manner: guarded}
setting: Emergency department, 10:05
briefing: His housemate called an ambulance after he collapsed this morning, and has since gone to a lecture. He is awake, has his hood up and is asking how long this will take.
vitals: {heartRate: 86, bloodPressure: 124/74, respiratoryRate: 14, oxygenSaturation: 98, temperature: 37.0}

topics:
  witness:
    name: What a witness saw
    examples: [Did anyone see what happened?, Were there any witnesses?, Did anybody see you?, What did your housemate see?, How did your housemate describe it?]
  warning:
    name: Warning before the blackout
    examples: [Did you get any warning?, Were there any warning signs?, Any warning before it happened?, How did you feel just before?, Did you know you were going to pass out?]
  recovery:
    name: Recovery from the blackout
    examples: [How did you feel afterwards?, How quickly did you recover?, What happened when you came round?, How long did it take to get back to normal?]
  time-out:
    name: Time unconscious
    examples: [How long were you out for?, How long were you unconscious?, How long did you black out for?]
  morning-jerks:
    name: Jerks on other days
    examples: [Do you get jerks in the morning?, Any twitching of your arms when you wake up?, Do you ever drop things at breakfast?, Do you get myoclonic jerks?]
  blank-spells:
    name: Blank spells
    examples: [Do you ever have blank spells?, Any absences or staring episodes?, Do you ever zone out and lose a few seconds?]

symptoms:
  fainting:
    answer: Yeah, I blacked out. I only know what my housemate told me. | I was out, apparently.
    onset: About half seven this morning, not long after I got up. | Half seven, roughly.
    onset-speed: Instantly. I didn't feel faint or smell anything odd. It's just a gap. | There was no build-up.
    trigger: I was sat eating cereal. I'd been up until four, so I wasn't at my best. | Having breakfast, after being up until four.
    character: My housemate says I yelled, went rigid, and then shook all over, both sides. | I went rigid and then shook, he says.
    severity: I was completely gone. He couldn't get anything out of me. | Totally out.
    timing: He timed it at about two minutes. It was only once today. | Two minutes, once.
    progression: It hasn't happened again since this morning. I'm nearly back to normal. | I'm getting better.
    aggravating: Late nights, maybe. I'd been up until four. | Being up until four can't have helped.
    relieving: It stopped by itself. The paramedics didn't give me anything. | It just stopped.
    treatments-tried: I've not taken anything. | Nothing.
    previous-episodes: Once, about four months ago. I woke up on my bedroom floor with a chewed-up mouth and an hour missing. I never told anyone. | There was that time on my bedroom floor, four months back.
    positional: I was sat down. I hadn't just got up or anything. | I was on a chair.
    exertional: I wasn't doing anything. I've never had trouble playing football. | Nothing to do with exercise.
  seizure:
    answer: My housemate says I went rigid and then shook all over for two minutes. I've bitten the side of my tongue. | Rigid, then shaking, and I bit the side of my tongue.
    onset: Half seven this morning. | This morning.
    timing: About two minutes, he reckons. | A couple of minutes.
    character: Both arms and both legs, in rhythm, slowing down at the end. My eyes were open. | All four limbs together.
    previous-episodes: Maybe. Four months ago I woke up on my bedroom floor, chewed up and aching. Nobody saw. | Possibly once, when I woke on my bedroom floor.
  tremor:
    answer: Not a tremor, but my arms give sudden jolts first thing in the morning. I've thrown a few mugs. I'm awake for it. | My arms jolt some mornings.
    onset: Since I was about seventeen. | A couple of years.
    timing: Once or twice a week, in the first hour after waking. | Only early in the day.
    aggravating: They're worse after a short night. | When I'm short of sleep.
  balance:
    answer: I walk fine. I'm clumsy at breakfast, because my arms jolt and I drop stuff. | Only those jolts in the mornings.
    onset: About two years. | Since sixth form.
  confusion:
    answer: I was talking rubbish for half an hour afterwards, apparently. The first thing I remember is the ambulance. | I was talking rubbish for a good half hour.
    onset: Straight after I came round. | Right afterwards.
    progression: It's cleared now. | I'm with it now.
  memory:
    answer: There's half an hour missing, when I'm told I was talking rubbish. My memory's fine otherwise. | I've lost the bit when I was talking rubbish.
    onset: Just this morning. | Today.
  mouth:
    answer: I've bitten the side of my tongue. It really stings. | The side of my tongue is bitten.
    onset: It must have been when I went down. | This morning.
  injury:
    answer: I've bitten the side of my tongue, that's all. I landed on a beanbag, and I've never had a bad knock to the head. | Only the side of my tongue.
    onset: This morning. | When I collapsed.
  incontinence:
    answer: Yeah. I wet myself. Can we not go on about it? | I did wet myself, yes.
    onset: While I was out this morning. | Only today.
  headache:
    answer: I've had a dull headache since I came round. I didn't have one before, and I don't normally. | Just a dull one since.
    onset: Only since I came round. | Afterwards.
    severity: Three out of ten, and it's easing. | Mild.
  muscle-aches:
    answer: My muscles ache like I've done a day in the gym. | I ache everywhere.
    onset: Since I came round. | This morning.
  fatigue:
    answer: I'm wiped out. I could sleep for a week. | Really tired.
    onset: Since it happened. | This morning.
  colour-change:
    answer: He said my lips went a bit blue while I was out. | A bit blue, apparently.
    onset: Only for those couple of minutes. | During it.

answers:
  complaint: I collapsed, apparently. My housemate panicked and rang an ambulance. | I blacked out at home. It wasn't my idea to come.
  tell-more: There's not much to say. I was in the kitchen, and now I'm here. | I don't know. I wasn't really there for it.
  ideas: I probably just fainted. People do. | A faint, I suppose.
  concerns: I deliver pizzas. If this goes on my record I'll lose the car and the job. | I don't want it to affect my licence.
  expectations: I want you to say it's nothing so I can go. | To go home.
  impact: I'm missing a lab. That's it, so far. | Not much yet.
  sleep: I was up until four finishing coursework, and my alarm went at seven. It's been like that all week. | Up until four, so three hours.
  stress: I've got deadlines. Same as everyone. | Just coursework.
  dizziness: No, I didn't feel dizzy first. | No dizziness.
  sweating: No, I wasn't hot or sweaty before it. | Not sweaty.
  nausea-vomiting: No, I didn't feel sick, and I haven't thrown up. | No sickness.
  palpitations: No, my heart felt normal. | No racing.
  chest-pain: No, nothing in my chest. | No chest pain.
  fever: No, I've not had a temperature. | No fever.
  neck-stiffness: No, my neck moves fine. | It's not stiff.
  weakness: No, nothing's weak. Both sides feel the same. | No weakness.
  visual-phenomena: No, I didn't see any lights or shapes first. | Nothing like that.
  smell-taste: No, there was no weird smell or taste beforehand. | No odd smells.
  urinary: Peeing's normal, usually. It doesn't hurt or anything. | No trouble peeing.
  speech: My words are coming out fine now. | I can talk normally.
  bites: No insect or animal has bitten me. | No bites like that.
  mood: My mood's fine. I'm just fed up with being here. | I'm not depressed.
  medical-history: I've got nothing wrong with me. No fits as a baby either, as far as I know. | No conditions.
  birth-history: I was born on time, with no problems. Mum would have said. | A normal birth.
  surgery: I've had no operations. | None.
  previous-care: I've never seen anyone about anything like this. | No, no doctors.
  medication: I'm not on any medication. | No tablets.
  allergies: I've no allergies. | None that I know of.
  family-history: My mum's sister has had fits since her teens and takes tablets. Nobody's died young. | My aunt has fits.
  smoking: I don't smoke or vape. | I'm not a smoker.
  alcohol: I have four or five beers on a Saturday. Nothing for four days, and I never drink daily. | A few beers once a week.
  recreational-drugs: I don't do drugs, and I didn't take anything to stay awake. Test me if you want. | I don't do drugs.
  caffeine: I had two coffees last night. No energy drinks. | A couple of coffees.
  diet: I eat normal student stuff. Pasta, mainly. | Pasta and toast.
  recent-food: I had pasta last night, and I was halfway through breakfast. | I'd been eating normally.
  exercise: I play five-a-side, and I swim on my own some mornings. | Football and swimming.
  occupation: I'm in first year, doing engineering. I deliver pizzas by car three nights a week. | Student, and I deliver pizzas.
  driving: Yeah, I drive. I deliver pizzas three nights a week. Why? | I drive to deliver pizzas.
  living-situation: I'm in a shared house with three others. | A student house.
  support: My housemates are all right. My parents are two hours away, and I'd rather you didn't ring them. | I've got mates around.
  travel: I've not been abroad this year. | No travel.
  immunisation: I had my jabs before uni, the meningitis one too. | All done.
  sexual-history: I'm not seeing anyone. I used condoms when I was. | Nobody at the moment.
  witness: My housemate saw it. He says I yelled, went rigid and then shook all over. | He says I went rigid, then shook.
  warning: I got no warning. No funny feeling or smell, nothing. | It came out of nowhere.
  recovery: Afterwards I was talking rubbish for half an hour, apparently. I don't remember it. | It took a good half hour to come right.
  time-out: I was out for about two minutes. My housemate timed it. | A couple of minutes, he reckons.
  morning-jerks: Yeah, actually. My arms jolt some mornings, just after I wake. It's been a couple of years. | I get those jolts first thing, once or twice a week.
  blank-spells: I don't get blank spells. Nobody's ever said I do, anyway. | No staring or zoning out.

findings:
  convulsion:
    label: Stiffened, then shook all over
    weight: 3
    topics: [seizure, fainting.character, witness]
    tells: [rigid]
    why: A tonic phase followed by sustained rhythmic jerking is quite unlike the few twitches of a faint.
    question: Did anyone see you shaking or jerking?
    nudge: Ask what his housemate saw his body do.
    direction: The witness's account is the most valuable evidence in any blackout.
  tongue:
    label: Bit the side of his tongue
    weight: 2
    topics: [mouth, injury, seizure]
    tells: [side of my tongue]
    why: Lateral tongue biting is highly specific for a convulsion.
    question: Did you injure yourself?
    nudge: Ask whether he hurt any part of himself.
    direction: The pattern of injury differs between causes of collapse.
  postictal:
    label: Confused for half an hour afterwards
    weight: 2
    topics: [confusion, memory, recovery]
    tells: [talking rubbish]
    why: Prolonged confusion and amnesia do not follow syncope.
    question: Were you confused afterwards?
    nudge: Find out how clear his head was on coming round.
    direction: The length of recovery points to either the brain or the circulation.
  earlier:
    label: A probable attack four months ago
    weight: 3
    topics: [fainting.previous-episodes, seizure.previous-episodes]
    tells: [bedroom floor]
    why: Two unprovoked seizures more than a day apart define epilepsy.
    question: Has anything like this happened before?
    nudge: Ask about any earlier episodes, seen or unseen.
    direction: One event and two events lead to different diagnoses.
  morning-jolts:
    label: Arm jerks soon after waking
    weight: 2
    topics: [tremor, balance, morning-jerks]
    tells: [jolt]
    why: Morning myoclonus suggests juvenile myoclonic epilepsy, which some drugs make worse.
    question: Do your hands ever shake or twitch?
    nudge: Ask about shakiness or clumsiness on ordinary days.
    direction: What happens between collapses can help to classify them.
  short-night:
    label: Was up until four in the morning
    weight: 1
    topics: [sleep, fainting.trigger, fainting.aggravating]
    tells: [up until four]
    why: Lack of sleep is a classic trigger in generalised epilepsies.
    question: How have you been sleeping?
    nudge: Ask what sort of night he had.
    direction: Look for anything that lowered his threshold.
  unprovoked:
    label: No recreational drugs
    weight: 1
    topics: [recreational-drugs]
    tells: [do drugs]
    why: Stimulants and withdrawal cause provoked seizures, which are not epilepsy.
    question: Do you use any recreational drugs?
    nudge: Ask, without judgement, what he may have taken.
    direction: A chemical cause would change both the label and the outlook.
  drives:
    label: Drives for work
    weight: 1
    topics: [driving, occupation, concerns]
    tells: [pizzas]
    why: He must stop driving, and will need help with what that costs him.
    question: Do you drive?
    nudge: Find out how he gets about and earns money.
    direction: Another blackout in the wrong place could kill him or someone else.

examination:
  limb-neurology:
    finding: Tone, power and sensation normal and symmetrical. Reflexes equal, with downgoing plantars. No drift.
    required: A focal deficit would suggest a structural cause and call for urgent imaging.
    nudge: Compare the two sides of his body for power and reflexes.
  cranial-nerves:
    finding: Pupils, fields, eye movements and face normal. Discs sharp. A fresh bite along the left edge of the tongue.
    required: It looks for focal signs and raised pressure, and reveals the bite.
    nudge: Test his cranial nerves, right down to the twelfth.
  cardiovascular:
    required: Cardiac syncope can cause convulsive movements.
    nudge: Examine the heart after every collapse.
  general:
    finding: Tired but alert, in borrowed trousers. Dried blood at the corner of his mouth. No head injury or needle marks.
  ent:
    finding: A ragged 1 cm bite on the left edge of the tongue, no longer bleeding. Ears and throat normal.
  joints:
    finding: Thigh and shoulder muscles mildly tender. Both shoulders are in joint and rotate fully.
  cognition:
    finding: GCS 15, oriented and attentive. He recalls nothing for about 30 minutes after the collapse.

values: {white-cells: 11.8, lactate: 2.4, creatine-kinase: 460, glucose: 5.8}

tests:
  capillary-glucose:
    essential: Hypoglycaemia is the quickest cause to find and to reverse.
    alternatives: [glucose, vbg]
    nudge: A finger-prick excludes one reversible cause of collapse.
  ecg:
    essential: A long QT or other arrhythmia can mimic a seizure.
    nudge: Record his heart's rhythm and intervals, whatever you suspect.
  urea-electrolytes:
    essential: A low sodium or uraemia would make this a provoked seizure.
    nudge: Look for a disturbance of his salts.
  eeg:
    reasonable: It supports the diagnosis and classifies it, though a normal one excludes nothing.
    report: Normal background, with bursts of generalised 4 to 5 Hz polyspike and wave, increased by flashing light.
  ct-head:
    reasonable: It is often done after a first witnessed seizure, though he has recovered fully and can wait for specialist review.
  lumbar-puncture:
    inappropriate: He has no fever, meningism or lasting confusion.
  tilt-test:
    inappropriate: Nothing in the story suggests a reflex faint.
reasonableTests: [mri-head, creatine-kinase, urine-drug-screen, ethanol-level, prolactin, chest-xray, troponin]

diagnosis:
  title: Epilepsy
  code: G40
  synonyms: [juvenile myoclonic epilepsy, JME, generalised epilepsy, idiopathic generalised epilepsy, epileptic seizure, generalised tonic-clonic seizure, tonic-clonic seizure, grand mal, seizure disorder]
  giveaways: [epileptic, seizure, postictal]
  for:
    finding.convulsion: Tonic then clonic movements
    finding.postictal: Half an hour of confusion
    finding.earlier: A second unprovoked event
    finding.morning-jolts: Morning myoclonus

rivals:
  - title: Vasovagal syncope
    for: {briefing: A young person who has recovered}
    against: {finding.tongue: Lateral tongue bite, finding.postictal: Slow recovery, answer.dizziness: No prodrome}
  - title: Cardiac arrhythmia
    for: {answer.fainting.onset-speed: Abrupt collapse while seated}
    against: {finding.postictal: Prolonged confusion, test.ecg: Normal ECG}
  - title: Hypoglycaemia
    for: {finding.postictal: Collapse with confusion}
    against: {test.capillary-glucose: Normal glucose, answer.medication: No medicines}

management:
  actions:
    specialist:
      label: Refer for specialist review within two weeks
      weight: 3
      wordings: [first fit clinic, first seizure clinic, neurology, neurologist, epilepsy clinic, epilepsy specialist]
    driving:
      label: Tell him to stop driving and inform the DVLA
      weight: 3
      wordings: [stop driving, DVLA, must not drive, driving advice]
    safety:
      label: Advise on water, heights and first aid
      weight: 2
      wordings: [avoid swimming alone, showers, avoid heights, seizure first aid, safety advice, seizure precautions, SUDEP]
    medicine:
      label: Plan an antiseizure medicine with the specialist
      weight: 2
      wordings: [levetiracetam, Keppra, antiseizure medication, antiepileptic, anticonvulsant, AED, lamotrigine]
    triggers:
      label: Advise regular sleep and little alcohol
      weight: 1
      wordings: [regular sleep, sleep hygiene, avoid sleep deprivation, limit alcohol, avoid triggers]
    eeg:
      label: Arrange an EEG
      weight: 1
      wordings: [EEG, electroencephalogram, electroencephalography, brain wave test]
  harmful:
    sodium-blocker:
      label: Starting carbamazepine or phenytoin
      penalty: 2
      why: They can worsen myoclonic and absence seizures.
      wordings: [carbamazepine, Tegretol, oxcarbazepine, phenytoin]
  modelPlan: Observe until fully recovered, then home with his housemate. Urgent neurology review within two weeks with an EEG, and discuss starting levetiracetam, as this is a second event. He must stop driving and tell the DVLA. Take showers rather than baths, and avoid swimming alone. Teach seizure first aid, with 999 for one lasting five minutes, and discuss SUDEP. Advise regular sleep and limit alcohol.

hints:
  thinking:
    - needs: []
      leadsTo: finding.convulsion
      text: He cannot describe what happened while he was unconscious, but someone else could. Ask what he has been told.
    - needs: [finding.convulsion]
      leadsTo: finding.postictal
      text: People who faint can twitch too. The speed of recovery is a better discriminator than movement alone.
    - needs: [finding.convulsion, finding.postictal]
      leadsTo: finding.earlier
      text: You know what kind of event this was. Whether it is an isolated one decides what to call it.
  historyDone: Decide what today's event was, then count how many there have been and whether any drug or illness provoked them.
  examinationDone: There is no focal or cardiac sign. The one injury is in a place that a simple fall seldom reaches.
  investigationsDone: Sugar, salts and rhythm offer no outside cause, so the diagnosis rests on the story.

teaching: Stiffening, sustained jerking, a lateral tongue bite and prolonged confusion mark a tonic-clonic seizure. A supposed first seizure often is not, so ask about waking on the floor, morning jerks and blank spells. Here they suggest juvenile myoclonic epilepsy, which carbamazepine can worsen. Valproate is effective, but its reproductive risks, in men too, make it a specialist's decision. Check glucose, electrolytes and an ECG, refer urgently, and give driving and safety advice before he leaves.

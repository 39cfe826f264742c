format: 1
id: dennis-szabo
title: Passed out last week
specialty: Care of the elderly
difficulty: 2
presentation: collapse
hintPool: 4

patient: {name: Dennis Szabo, age: 78, sex: male, manner: chatty}
setting: Older people's day unit, 11:00
briefing: Referred urgently by his GP after a blackout six days ago. He has come in a jacket and tie, feels perfectly well today and has already made friends with the receptionist.
vitals: {heartRate: 72, bloodPressure: 118/88, respiratoryRate: 16, oxygenSaturation: 96, temperature: 36.5}

topics:
  witness:
    name: What a witness saw
    examples: [Did anyone see what happened?, Were there any witnesses?, Did anybody see you?, What did the passer-by see?, Was anyone with you at the time?]
  warning:
    name: Warning before the blackout
    examples: [Did you get any warning?, Were there any warning signs?, Any warning before it happened?, How did you feel just before?, Did you know you were going to pass out?]
  recovery:
    name: Recovery from the blackout
    examples: [How did you feel afterwards?, How quickly did you recover?, What happened when you came round?, How long did it take to get back to normal?]
  time-out:
    name: Time unconscious
    examples: [How long were you out for?, How long were you unconscious?, How long did you black out for?]

symptoms:
  fainting:
    answer: I passed out, yes, flat on the ground, for the first time in my life. | Out cold, I was, just the once.
    onset: It was six days ago, about eleven in the morning. | Six days back, late morning.
    onset-speed: Fairly quick. I went swimmy for five seconds or so, and that was that. | A few seconds of swimminess and down I went.
    trigger: I was hurrying uphill for the bus, with a bag of shopping in each hand. | I was rushing uphill with the shopping.
    exertional: I was hurrying uphill when I passed out, going as hard as I could. It's never happened sitting still. | It was in the middle of a dash uphill.
    aggravating: Pushing myself, I suppose. I was hurrying uphill when it happened. | Rushing uphill is what did it.
    character: Everything faded, like a telly being turned down. The lady who helped me said I just crumpled and lay still. | I faded out, crumpled and lay quite still.
    severity: I was right out, no half measures. Not a scratch on me, mind. | Completely out, though no harm done.
    timing: It's been just the once, and I was out for about half a minute. | Once, for thirty seconds or so.
    progression: It hasn't happened again, but then I've been creeping about like a burglar. | No more since, as I've been careful.
    relieving: I came round by myself on the pavement, and I was chatting away in a minute or two. | I just came to, and was soon myself.
    positional: Getting out of a chair or out of bed never bothers me. I'd been on my feet an hour when I went. | Getting up makes no odds.
    meal-related: It was nothing to do with meals. I'd had my porridge at eight as always. | I'd eaten as usual.
    treatments-tried: Somebody gave me a mint, bless her. That's all the treatment I've had. | Nothing but a mint.
    previous-episodes: I'd never passed out before, not even on parade. I've come close a couple of times mowing the lawn. | Never right out before, only close to it.
  chest-pain:
    answer: I do get a tightness across my chest when I walk briskly. It goes if I stop and admire somebody's roses. | There's a tightness when I step out, and it goes when I stop.
    onset: That's been about four months. | Four months or so.
    site: Right across the middle, behind my tie. | In the centre.
    radiation: It stays put. Nothing in the arm or the jaw. | It doesn't travel.
    character: Like a waistcoat a size too small. | A tight sort of pressure.
    severity: Three or four out of ten. | No more than a four.
    timing: Two or three times a week, for a couple of minutes. | A few times a week, and never for long.
    exertional: It only comes with effort, and never in my armchair. | Only when I exert myself.
    relieving: Two minutes' rest and it's gone. | Stopping does the trick.
  breathlessness:
    answer: I do get out of puff these days, which I'd put down to birthdays. It's been creeping on for most of a year. | I'm out of puff sooner than I was.
    onset: It began nine or ten months ago. | Getting on for a year.
    progression: It's slowly getting worse. | A little worse each month.
    exertional: Only when I'm on the go. I'm fine sitting and talking, as you can tell. | Just with effort.
  dizziness:
    answer: I've gone light-headed twice pushing the mower, and just before I passed out. Nothing spins. | A bit swimmy now and then, behind the mower.
    onset: The first time was about three months ago. | Three months back.
    positional: Getting up from a chair doesn't do it. | It isn't from getting up.
  fatigue:
    answer: I tire more easily than I did. I've taken to a nap after lunch. | I've less go in me than I had.
    onset: Over the last six months, I'd say. | Half a year or so.
  colour-change:
    answer: I'm told I was white as a sheet while I was on the ground. My colour soon came back. | I went pale, only for that minute.
    onset: Only when I passed out, six days ago. | Just that morning.

answers:
  complaint: Well, I made a spectacle of myself last week. I passed out in the street, in front of half the town. | I had a blackout last week, and my doctor wanted it looked into.
  tell-more: One minute I was minding my own business, and the next I was looking up at a very nice lady with a pram. I've felt a fraud ever since. | I went down, I came round, and I've been right as rain since.
  ideas: I thought I'd had too many layers on. My wife says it's old age, but she's older than me. | Overheating, I reckoned.
  concerns: I don't want to lose my licence. I take Irene to all her appointments. | It's the car I'm worried about.
  expectations: I was hoping for a tablet and a pat on the head. | A tablet to stop it happening again would suit me.
  impact: I've not been to bowls since, and Irene won't let me out on my own. | It's kept me at home.
  exercise-tolerance: I'm out of puff after two hundred yards on the flat. Last year I could do two miles. | Two hundred yards and I'm out of puff.
  palpitations: No, I've had no thumping or fluttering, not even just before I went down. | No fluttering at all.
  seizure: No, there was no jerking, so the lady said, and I didn't bite my tongue. | No jerking, and my tongue was fine.
  incontinence: No, I didn't wet myself, thank heavens. | I stayed dry.
  confusion: I wasn't muddled afterwards. I knew where I was straight off, and that I'd missed my bus. | My head was clear at once.
  injury: I didn't hurt myself. A privet hedge broke my fall, and my head never touched the ground. | No harm done, except to the hedge.
  orthopnoea: I lie flat on one pillow, and never wake up gasping. | Lying down's no trouble.
  leg-swelling: No, my ankles are as trim as ever. | No swelling.
  sweating: No, I didn't come over hot or clammy first. | I wasn't sweaty.
  nausea-vomiting: No, I didn't feel sick, before or after. | No sickness.
  weakness: No, both arms and legs work, and my face is no worse than usual. | No weakness anywhere.
  blood-in-stool: No, there's been no blood, and my motions are the usual brown. | Nothing red or black.
  fever: No, I've had no temperature or shivers. | No fevers.
  medical-history: I've a bit of blood pressure and cholesterol, like everyone my age. Oh, and a doctor once heard a murmur. | Blood pressure, cholesterol, and that murmur.
  heart-history: A doctor heard a murmur about six years ago, at an insurance medical. I was meant to have a scan, but we moved house. No heart attacks or strokes. | Only a murmur, which was never followed up.
  previous-care: My GP sent me straight here after a phone call. I was meant to have a scan for a murmur six years ago, and never went. | No tests yet, and I never had that murmur scanned.
  blood-pressure: My blood pressure's been treated for fifteen years. It's been lower than it used to be, lately. | It was high, but it's behaving now.
  cholesterol: My cholesterol was up, so I take a statin. | I'm on a statin for it.
  surgery: I had both cataracts done three years ago, and that's all. | Only my cataracts.
  medication: I take amlodipine, five milligrams, and atorvastatin at night. Same as I have for years. | Amlodipine and atorvastatin.
  medication-changes: Nothing's been changed in my tablets for five years at least. | No changes.
  allergies: I'm not allergic to anything but hard work. | No allergies.
  family-history: Mother lived to ninety-four, and Dad had a stroke at eighty. Nobody's dropped dead young. | Only Dad's stroke, in old age.
  smoking: I gave up smoking at forty. It was ten a day for twenty years before that. | Not for thirty-eight years.
  alcohol: I have a glass of red on Saturdays and Sundays. I'd had none that day. | Two glasses of wine a week.
  recreational-drugs: Drugs? No, the sixties passed me by. | I've never taken drugs.
  diet: I eat well. Porridge, soup, and meat and two veg. | Three proper meals a day.
  fluid-intake: I drink plenty, six or seven cups a day. | Lots of tea and water.
  exercise: I play bowls and keep the garden, though I've slowed down at both. | Bowls and gardening.
  occupation: I'm retired. I tuned pianos for forty-five years. | I was a piano tuner.
  living-situation: I live with my wife, Irene, in a bungalow. | It's Irene and me.
  support: I do everything for myself, with no stick and no carers. Our daughter's ten minutes away. | I'm quite independent.
  driving: I drive a small car, most days. I'd only taken the bus because of the parking. | Yes, I still drive.
  travel: We've not been abroad for three years. | No trips lately.
  immunisation: I've had my flu, covid and pneumonia jabs. | All my jabs are done.
  sexual-history: There's only ever been Irene, and we're more for crosswords now. | Just my wife.
  witness: A lady with a pram saw the whole thing. She said I crumpled and lay still, with no jerking. | The lady who helped me said I lay still.
  warning: I had about five seconds of feeling swimmy, and no other warning. | Only a few swimmy seconds beforehand.
  recovery: I came round on the pavement and was chatting away in a minute or two. | I was myself again almost at once.
  time-out: I was out for about half a minute, I'm told. | Thirty seconds or so on the ground.

findings:
  on-effort:
    label: Collapsed during exertion
    weight: 3
    topics: [fainting.trigger, fainting.exertional, fainting.aggravating]
    tells: [uphill]
    why: Syncope during effort means that cardiac output could not rise, and is a red flag for obstruction or arrhythmia.
    question: What were you doing when you passed out?
    nudge: Have him set the scene for the moments before he went down.
    direction: The circumstances of a blackout are the best guide to how dangerous it is.
  chest-tightness:
    label: Chest tightness on walking
    weight: 2
    topics: [chest-pain]
    tells: [tightness]
    why: A hypertrophied ventricle outgrows its blood supply, causing angina even with clear coronary arteries.
    question: Do you get any pain in your chest?
    nudge: Ask about any discomfort in his chest, on other days as well as that one.
    direction: Symptoms between blackouts can show which organ is responsible.
  effort-breathlessness:
    label: Worsening breathlessness on effort
    weight: 2
    topics: [breathlessness, exercise-tolerance]
    tells: [out of puff]
    why: Breathlessness completes the triad with angina and syncope, and older people often blame their age.
    question: Do you get short of breath?
    nudge: Compare his breathing and walking now with a year ago.
    direction: People adapt to a slow change and forget to report it.
  old-murmur:
    label: A doctor once heard a murmur
    weight: 2
    topics: [heart-history, medical-history, previous-care]
    tells: [murmur]
    why: A calcifying valve is audible for years before it causes symptoms.
    question: Have you ever had any heart problems?
    nudge: Ask what doctors have told him in the past.
    direction: An earlier examination or test may bear on this one.
  no-palpitations:
    label: No palpitations
    weight: 1
    topics: [palpitations]
    tells: [fluttering]
    why: Palpitations just before a collapse would suggest a tachyarrhythmia.
    question: Have you had any palpitations?
    nudge: Find out whether he is ever aware of his heartbeat.
    direction: A disturbance of rhythm is one of the main things to weigh.
  lay-still:
    label: No convulsive movements
    weight: 1
    topics: [seizure, fainting.character, witness]
    tells: [no jerking, lay still]
    why: A brief, limp collapse is syncope rather than a seizure.
    question: Did anyone see you shake or have a fit?
    nudge: Ask what the passer-by saw his body do.
    direction: A witness can separate a problem of the brain from one of the circulation.
  clear-afterwards:
    label: Recovered at once
    weight: 1
    topics: [confusion, fainting.relieving, recovery]
    tells: [wasn't muddled, chatting away]
    why: Prompt recovery shows that the brain was only briefly short of blood.
    question: Were you confused when you came round?
    nudge: Explore how he was in the first minutes afterwards.
    direction: The speed of recovery helps to classify any blackout.

examination:
  cardiovascular:
    finding: Pulse 72, regular, slow-rising and of small volume. Heaving, undisplaced apex. A harsh, late-peaking ejection systolic murmur at the upper right sternal edge radiates to both carotids. The second sound is barely audible. JVP not raised. No oedema.
    required: The pulse character, murmur and quiet second sound identify the lesion and suggest that it is severe.
    nudge: Feel the character of his pulse and listen carefully over the praecordium.
  respiratory:
    finding: Resonant throughout, with vesicular breath sounds. The bases are clear.
    required: Crackles would show decompensation, which needs admission.
    nudge: Listen to his lung bases.
  neck:
    finding: The carotid upstroke is delayed, and a harsh systolic noise is heard equally on both sides. Thyroid normal.
  eyes:
    finding: Lens implants in both eyes. Acuity, pupils, discs and retinas normal.

values: {nt-probnp: 1480, troponin: 13, haemoglobin: 136, creatinine: 92, total-cholesterol: 4.1}

tests:
  echocardiogram:
    essential: It confirms the lesion, grades it and measures ventricular function.
    nudge: An ultrasound would show the structure of his heart and how blood moves through it.
    report: The aortic valve is heavily calcified and barely opens. Peak velocity 4.7 m/s, mean gradient 54 mmHg, area 0.7 cm². Concentric left ventricular hypertrophy with no subvalvular gradient. Ejection fraction 58%.
  ecg:
    essential: Everyone with syncope needs one, to look for conduction disease and hypertrophy.
    nudge: No blackout has been assessed until you have a 12-lead tracing.
    report: Sinus rhythm at 72, PR 180 ms. Deep S waves in V1 and V2 and tall R waves in V5 and V6, with T wave inversion in I, aVL, V5 and V6.
    picture: {pr: 180, lvh: true, tInversion: [I, aVL, V5, V6]}
  fbc:
    essential: Anaemia would worsen all his symptoms, and can accompany this lesion through gut angiodysplasia.
    nudge: Make sure that he is not anaemic.
  chest-xray:
    reasonable: It looks for congestion and other causes of breathlessness.
    report: Normal heart size and clear lungs. No effusion.
    picture: normal
  coronary-angiogram:
    reasonable: The coronary arteries are imaged before any valve procedure.
    report: Minor plaque with no significant narrowing. Dense calcium is seen in the aortic valve.
  ct-coronary-angiogram:
    reasonable: CT is part of planning a valve procedure.
    report: Minor coronary plaque. Very heavy calcification of a three-leaflet aortic valve.
  transoesophageal-echo:
    inappropriate: The transthoracic study answers the question without sedation.
    report: Three thick, calcified aortic leaflets with an opening of 0.7 cm². No vegetation.
  ct-chest:
    inappropriate: Nothing suggests lung disease.
    report: Clear lungs. Dense calcification of the aortic valve.
    picture: none
  stress-test:
    inappropriate: Exercise testing is dangerous once severe outflow obstruction causes symptoms.
    report: Stopped at two minutes for chest tightness, faintness and a 25 mmHg fall in systolic pressure.
  ct-head:
    inappropriate: He had no head injury and has no neurological sign.
reasonableTests: [bnp, troponin, ambulatory-ecg, lipids, d-dimer, carotid-doppler, ambulatory-bp]

diagnosis:
  title: Aortic stenosis
  code: I35.0
  synonyms: [AS, severe aortic stenosis, aortic valve stenosis, calcific aortic stenosis, stenotic aortic valve, narrowed aortic valve]
  giveaways: [aortic, stenosis, TAVI]
  for:
    finding.on-effort: Syncope during effort
    finding.chest-tightness: Exertional angina
    exam.cardiovascular: Slow-rising pulse and an ejection murmur
    test.echocardiogram: Mean gradient of 54 mmHg

rivals:
  - title: Complete heart block
    for: {finding.clear-afterwards: Brief syncope with quick recovery at 78}
    against: {test.ecg: Normal conduction, exam.cardiovascular: Pulse of 72 with a loud murmur}
  - title: Vasovagal syncope
    for: {finding.lay-still: "A brief, limp collapse"}
    against: {finding.on-effort: Happened in mid-effort, answer.sweating: No warmth or sweating first}
  - title: Stable angina
    for: {finding.chest-tightness: Tightness relieved by rest}
    against: {finding.on-effort: Coronary disease alone seldom causes syncope, test.echocardiogram: A severely narrowed valve}

management:
  actions:
    replace-valve:
      label: Arrange assessment for valve replacement
      weight: 3
      wordings: [valve replacement, TAVI, TAVR, AVR, valve surgery, valve intervention, replace the valve]
    cardiology:
      label: Refer urgently to cardiology
      weight: 2
      wordings: [cardiology, cardiologist, heart team, valve clinic, cardiothoracic]
    exertion:
      label: Advise against strenuous effort meanwhile
      weight: 1
      wordings: [avoid exertion, avoid strenuous exercise, avoid heavy lifting, limit activity]
    driving:
      label: Tell him to stop driving and inform the DVLA
      weight: 2
      wordings: [stop driving, DVLA, driving advice, must not drive]
    vasodilators:
      label: Review the amlodipine and avoid other vasodilators
      weight: 2
      wordings: [review amlodipine, stop amlodipine, avoid nitrates, avoid vasodilators, review antihypertensives, avoid GTN]
    safety-net:
      label: Tell him when to call an ambulance
      weight: 1
      wordings: [safety net, call 999, return if worse, red flag advice]
  harmful:
    nitrates:
      label: Prescribing a nitrate
      penalty: 2
      why: With a fixed outflow, vasodilation can cause profound hypotension.
      wordings: [GTN spray, isosorbide, nitrates]
    exercise-test:
      label: Sending him for an exercise test
      penalty: 2
      why: It may provoke syncope or cardiac arrest.
      wordings: [exercise tolerance test, treadmill test, exercise ECG]
  modelPlan: Discuss with cardiology today for urgent heart team assessment and valve replacement, probably TAVI. Review amlodipine and avoid nitrates. He should avoid exertion until treated. He must stop driving and tell the DVLA. Call 999 for another blackout, pain at rest or worsening breathlessness.

hints:
  thinking:
    - needs: []
      leadsTo: finding.on-effort
      text: Divide a blackout into before, during and after. What he was doing beforehand sorts the harmless from the dangerous.
    - needs: [finding.on-effort]
      leadsTo: finding.chest-tightness
      text: His circulation failed just when he asked most of it. Find out what else he feels in his chest when he makes an effort.
    - needs: [finding.on-effort, finding.chest-tightness]
      leadsTo: exam.cardiovascular
      text: Two symptoms on effort suggest an output that cannot rise. Your fingers and stethoscope may tell you why.
    - needs: [exam.cardiovascular]
      leadsTo: test.echocardiogram
      text: You have heard turbulent flow. Choose the test that can see where it arises and measure it.
  historyDone: Three symptoms all appear with effort, years after a doctor heard something. Look for one mechanical explanation.
  examinationDone: Think about what would slow the upstroke of the pulse, make the apex heave and quieten the second sound.
  investigationsDone: The ventricle has thickened because it works against a load. The gradient shows where that load is and how large.

teaching: Syncope during exertion is cardiac until shown otherwise. Angina, breathlessness and syncope with a slow-rising pulse and a quiet second sound suggest severe aortic stenosis, confirmed by a peak velocity of 4 m/s or more or a mean gradient of 40 mmHg or more. Once symptoms appear, survival without valve replacement is only a few years, and no medicine alters that. Avoid nitrates and exercise testing, and remember driving.

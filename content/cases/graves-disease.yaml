format: 1
id: carmen-ashby
title: A pounding heart
specialty: Primary care
difficulty: 2
presentation: palpitations
hintPool: 4

patient: {name: Carmen Ashby, age: 37, sex: female, manner: chatty}
setting: GP surgery, 16:20
briefing: Here about a pounding heart. She talks fast and fidgets with her keys.
vitals: {heartRate: 112, bloodPressure: 138/64, respiratoryRate: 16, oxygenSaturation: 99, temperature: 37.2}

symptoms:
  palpitations:
    answer: Yes, my heart's banging away like I've run for a bus. | It's pounding, yes.
    onset: Two or three months. Since about half-term. | Getting on for three months.
    onset-speed: It sort of built up. I can't give you a day. | Gradually.
    trigger: We moved house in the summer, but that's all done now. | Nothing, really.
    character: Fast and strong, but even. It doesn't skip. | A quick, steady thump.
    site: In my chest, and I hear it in the pillow. | My chest.
    severity: My watch says a hundred and ten on the sofa. | Over a hundred, resting.
    timing: It never really settles. My watch says it's fast even when I'm asleep. | All the time, even asleep.
    progression: It's getting more noticeable. | Slowly worse.
    aggravating: Stairs, coffee, the school run. | Any effort.
    relieving: Resting helps a bit, but not back to normal. | Nothing fully.
    exertional: It goes like the clappers on the stairs. | Much faster with effort.
    treatments-tried: Camomile tea and a meditation app. I couldn't sit through it. | Nothing that worked.
    previous-episodes: No, never. | This is new.
  weight-change:
    answer: I've lost a stone, and I'm eating like a horse! Everyone's jealous. | A stone down, despite eating like a horse.
    onset: Over three months. | Since the autumn.
  appetite:
    answer: I'm eating like a horse and I've still lost a stone. | I eat like a horse.
    onset: A couple of months. | Two months or so.
  temperature-intolerance:
    answer: I'm boiling, always. I've the windows open in January and the family are in coats. | I'm always boiling.
    onset: Since October. | About three months.
  sweating:
    answer: I'm sweaty all the time, because I'm always boiling. | Boiling and sweaty.
    onset: A few months. | Since the autumn.
  night-sweats:
    answer: I'm boiling at night and kick the duvet off. Damp, not drenched. | A bit, as I'm boiling.
    onset: A couple of months. | Two months.
  tremor:
    answer: My hands shake. I can't do eyeliner any more. | My hands shake.
    onset: Six weeks or so. | A month or two.
  red-eye:
    answer: My eyes feel gritty, and my sister says I look permanently surprised. | Gritty, and I look surprised.
    onset: About a month. | Four or five weeks.
  lumps:
    answer: The front of my neck's fuller. My necklaces are snug. It doesn't hurt. | My necklaces have got tight.
    onset: I noticed at Christmas. | A few weeks ago.
  bowel-habit:
    answer: I go three times a day now. It used to be once. | Three times a day.
    onset: Two months. | A couple of months.
  anxiety:
    answer: I'm wired and snappy, over nothing. It's not attacks, it's just constant. | Jittery all the time.
    onset: A couple of months. | Since this began.
  sleep:
    answer: I can't switch off. I get about five hours. | I sleep badly.
    onset: Two months. | A while now.
  fatigue:
    answer: I'm exhausted and buzzing at the same time, if that makes sense. | Tired but wired.
    onset: Two months. | Since the autumn.
  weakness:
    answer: My thighs are feeble getting up off the floor. | Just my thighs.
    onset: A few weeks. | About a month.
  hair-nails:
    answer: My hair's gone finer. There's loads in the brush. | It's thinning a bit.
    onset: A month or two. | Recently.

answers:
  complaint: My heart keeps pounding, and my watch keeps telling me off about it. | It's this pounding heart.
  tell-more: I feel like I've had ten espressos. Sorry, am I talking too fast? Everyone says so. | I'm just on fast-forward.
  ideas: Stress? Or early menopause, my friend said. | Stress, or hormones.
  concerns: That I'm wearing my heart out. | Damage to my heart.
  expectations: Some blood tests, and something to slow me down. | To feel normal again.
  impact: I'm shouting at the kids, and making mistakes with clients. | It's affecting work and home.
  diarrhoea: It's soft and more frequent, but not diarrhoea. | Not runny.
  vision: My sight's fine, and colours look normal. My eyes are gritty, though, and my sister says I look permanently surprised. | I see fine. They're just gritty and staring.
  double-vision: No, I don't see double. | Never.
  eye-pain: They don't actually hurt. | No pain.
  tinnitus: No ringing in my ears. | None.
  swallowing: I swallow fine. | No trouble.
  neck-stiffness: My neck isn't sore or tender at all. | No neck pain.
  recent-illness: No colds or viruses before this. | I'd been well.
  fever: I've checked, and it's never an actual fever. | No fever.
  chest-pain: No chest pain. | None.
  breathlessness: Only a bit, at the top of the stairs. | Slightly, with effort.
  fainting: I've never fainted. | No.
  headache: No headaches. | Not really.
  mood: I'm not low, just short-tempered. | Irritable, not sad.
  concentration: I flit from one thing to the next. | It's poor.
  stress: We moved house in the summer, but life's calm now. | Nothing major.
  rash: No rash. I've some white patches on my hands, from years back. | Only old white patches.
  medical-history: Only vitiligo on my hands. | Just the vitiligo.
  lung-history: No asthma. | Never.
  surgery: No operations. | None.
  medication: I'm on no tablets. | Nothing.
  supplements: No kelp or slimming pills or anything. | No supplements.
  allergies: No allergies. | None.
  family-history: Mum takes thyroxine, and my brother has type 1 diabetes. | Mum's on thyroxine.
  smoking: I smoke five a day. I know, I know. | About five cigarettes a day.
  alcohol: A couple of gins a week. | Not much.
  recreational-drugs: No drugs. Imagine me on them! | None.
  caffeine: One coffee a day. I've cut right down. | Just one.
  occupation: I'm a hairdresser. | I've my own salon.
  living-situation: I live with my husband and two boys. | The four of us.
  support: My husband's being very patient. | Plenty of help.
  diet: Ordinary family food. | Nothing faddy.
  travel: Not since the summer. | No recent trips.
  immunisation: I've had all my jabs. | Up to date.
  driving: I drive everywhere. | Yes.
  sexual-history: Only my husband. | Just him.
  last-period: My last period was three weeks ago. | Three weeks back.
  periods: My periods have gone very light, and further apart. | Lighter than they were.
  pregnancy: I'm not pregnant, and we're finished with all that. | No, and no plans.
  contraception: My husband's had the snip. | A vasectomy.
  obstetric-history: Two boys. The youngest is six. | Two, the last six years ago.
  thirst: I'm drinking more water, I suppose. | A bit thirstier.
  exercise-tolerance: I can walk for miles on the flat, but two flights of stairs slow me down now. | It's only stairs that I notice.

findings:
  sustained:
    label: Fast even during sleep
    weight: 2
    topics: [palpitations.timing]
    tells: [asleep]
    why: Anxiety lets the pulse fall at night. A metabolic drive does not.
    question: Are the palpitations constant, or do they come and go?
    nudge: Find out whether her heart ever slows down.
    direction: Attacks and a constant drive have different causes.
  weight:
    label: Losing weight despite a large appetite
    weight: 3
    topics: [weight-change, appetite]
    tells: [like a horse]
    why: Few illnesses cause weight loss with increased eating.
    question: Has your weight changed?
    nudge: Ask about her weight and appetite.
    direction: Together they show how fast she is burning fuel.
  heat:
    label: Heat intolerance
    weight: 3
    topics: [temperature-intolerance, sweating, night-sweats]
    tells: [boiling]
    why: A raised metabolic rate generates heat.
    question: How do you cope with heat and cold?
    nudge: Ask how she is finding the winter weather.
    direction: Her comfort compared with other people's is a clue to her metabolism.
  tremor:
    label: Shaky hands
    weight: 1
    topics: [tremor]
    tells: [hands shake]
    why: A fine tremor reflects increased sensitivity to catecholamines.
    question: Have you noticed any tremor?
    nudge: Ask how steady her hands are.
    direction: Whatever drives her heart may be driving other muscles.
  eyes:
    label: Gritty, staring eyes
    weight: 3
    topics: [red-eye, vision]
    tells: [gritty]
    why: Orbital disease occurs only in the autoimmune form of thyrotoxicosis.
    question: Have your eyes been dry or sore?
    nudge: Ask whether her eyes have been irritated.
    direction: The answer can take you from a syndrome to its cause.
  goitre:
    label: Painless fullness of the neck
    weight: 2
    topics: [lumps]
    tells: [necklaces]
    why: A painless goitre argues against subacute thyroiditis.
    question: Have you noticed any lumps or swelling in your neck?
    nudge: Ask about any swellings.
    direction: An overworking organ may grow.
  bowels:
    label: More frequent stools
    weight: 1
    topics: [bowel-habit, diarrhoea]
    tells: [three times a day, more frequent]
    why: The gut speeds up with everything else.
    question: Has your bowel habit changed?
    nudge: Ask about her bowels.
    direction: See whether other systems have changed pace.
  family:
    label: Autoimmune disease in the family
    weight: 1
    topics: [family-history]
    tells: [thyroxine]
    why: Organ-specific autoimmunity clusters in families.
    question: Do any illnesses run in your family?
    nudge: Ask about her family's health.
    direction: Some kinds of illness cluster among relatives.
  smoking:
    label: Smokes
    weight: 1
    topics: [smoking]
    tells: [smoke]
    why: Smoking markedly worsens the eye disease.
    question: Do you smoke?
    nudge: Ask about tobacco.
    direction: It affects the outlook for one complication.

examination:
  neck:
    finding: A smooth, symmetrical, non-tender goitre, about twice the normal size, with a bruit. No nodule. Lid lag is present.
    required: A diffuse goitre with a bruit identifies the cause.
    nudge: Watch her swallow, then feel and listen over her neck.
  eyes:
    finding: Both upper lids are retracted, with mild proptosis and conjunctival redness. The lids close fully. Acuity, colour vision and movements normal.
    required: It confirms orbital disease and checks that sight is safe.
    nudge: Look at her eyes from the front and from above.
  cardiovascular:
    finding: Pulse 112, regular and bounding. A soft flow murmur. No sign of heart failure.
    required: Fibrillation and failure are the main complications.
    nudge: Check her rhythm and listen to her heart.
  general: {finding: Slim and restless in a T-shirt. Warm damp palms and a fine tremor.}
  limb-neurology: {finding: A fine tremor of the outstretched hands. Brisk reflexes. Mild weakness of hip flexion on both sides.}
  skin: {finding: Warm and moist. Depigmented patches on the hands. Fine hair. Shins normal.}
  cranial-nerves: {finding: Lid retraction and lid lag. Eye movements full without double vision. Otherwise normal.}
  mental-state: {finding: Quick and restless but coherent. No elation or grandiosity.}

values: {tsh: 0.01, free-t4: 54, free-t3: 21, alp: 142, total-cholesterol: 3.4}

tests:
  tft:
    essential: A suppressed TSH with high free hormones confirms thyrotoxicosis.
    nudge: Test the gland that sets the body's pace.
  thyroid-antibodies:
    essential: Receptor antibodies establish the cause.
    nudge: An antibody test can tell you why the gland is misbehaving.
    report: TSH receptor antibodies strongly positive. Thyroid peroxidase antibodies positive.
  ecg:
    essential: It excludes atrial fibrillation.
    nudge: Confirm the rhythm on paper.
  thyroid-uptake-scan:
    reasonable: It helps when antibodies are negative.
    report: Uniformly increased uptake throughout an enlarged gland.
  ultrasound-neck:
    reasonable: It is needed only if a nodule is felt.
    report: A diffusely enlarged, very vascular gland with no nodule.
  ambulatory-ecg:
    reasonable: It looks for paroxysmal fibrillation.
    report: Sinus tachycardia throughout, never below 94 a minute.
  gad-7:
    reasonable: It measures her symptoms but not their cause.
    report: GAD-7 score 9.
  ct-neck:
    inappropriate: Iodinated contrast can worsen thyrotoxicosis.
    report: A diffusely enlarged thyroid. The airway is patent.
  slit-lamp:
    reasonable: It checks that the corneas are safe.
    report: Mild dryness of the lower corneas, with no ulcer. Anterior chambers deep and quiet.
reasonableTests: [coeliac-serology, ferritin, phq-9, echocardiogram, metanephrines, gonadotrophins, b12-folate, chest-xray, bnp, iron-studies, urine-drug-screen, visual-fields, creatine-kinase, tonometry]

diagnosis:
  title: Graves' disease
  code: E05.0
  synonyms: [Graves, Graves thyrotoxicosis, autoimmune hyperthyroidism, hyperthyroidism, thyrotoxicosis, overactive thyroid, toxic diffuse goitre]
  giveaways: [carbimazole]
  for:
    finding.weight: Weight loss despite eating
    finding.heat: Heat intolerance
    exam.eyes: Proptosis
    test.thyroid-antibodies: Receptor antibodies

rivals:
  - title: Panic disorder
    for: {answer.anxiety: Anxious with palpitations}
    against: {finding.sustained: Fast in her sleep, finding.weight: Weight loss}
  - title: Subacute thyroiditis
    for: {test.tft: High hormone levels}
    against: {finding.goitre: A painless gland, exam.eyes: Orbital signs}
  - title: Phaeochromocytoma
    for: {finding.heat: Sweating and palpitations}
    against: {finding.sustained: No paroxysms, answer.headache: No headache}

management:
  actions:
    blocker:
      label: Control symptoms with a beta blocker
      weight: 3
      wordings: [propranolol, beta blocker, atenolol, bisoprolol]
    antithyroid:
      label: Start carbimazole, with specialist advice
      weight: 3
      wordings: [carbimazole, antithyroid, thionamide, methimazole, propylthiouracil]
    warn:
      label: Warn about agranulocytosis and pregnancy
      weight: 2
      wordings: [agranulocytosis, sore throat, neutropenia, teratogenic]
    refer:
      label: Refer to endocrinology
      weight: 2
      wordings: [endocrinology, endocrinologist, endocrine referral, thyroid clinic]
    smoking:
      label: Help her to stop smoking
      weight: 2
      wordings: [stop smoking, smoking cessation, quit smoking, nicotine replacement]
    eyes:
      label: Protect her eyes
      weight: 1
      wordings: [artificial tears, lubricants, ophthalmology, selenium, eye drops]
    repeat:
      label: Repeat thyroid tests in four to six weeks
      weight: 1
      wordings: [repeat TFTs, monitor TFTs, recheck thyroid function, repeat thyroid function]
  harmful:
    amiodarone:
      label: Giving amiodarone
      penalty: 2
      why: She is in sinus rhythm, and its iodine would fuel the gland.
      wordings: [amiodarone, Cordarone]
  modelPlan: Propranolol for symptoms. Refer to endocrinology and, with their advice, start carbimazole after a baseline blood count and liver tests. Warn that a sore throat or fever needs an urgent count, and that she must not conceive on it. Stop smoking. Artificial tears and an ophthalmology referral. Repeat TFTs in six weeks.

hints:
  thinking:
    - needs: []
      leadsTo: finding.sustained
      text: Is this a faulty rhythm, or a normal one being driven? Ask whether it ever lets up.
    - needs: [finding.sustained]
      leadsTo: finding.weight
      text: Something is driving her heart day and night. See whether it is driving her metabolism too.
    - needs: [finding.weight, finding.heat]
      leadsTo: finding.eyes
      text: You have a syndrome with several causes. Only one of them reaches the eyes.
  historyDone: Everything is running fast, something in her neck has grown, and her eyes are involved.
  examinationDone: The gland is evenly enlarged and full of blood, so all of it is being stimulated.
  investigationsDone: The pituitary has switched off, yet the gland works on. The antibody shows what is giving the orders.

teaching: Weight loss with a good appetite, heat intolerance and a resting tachycardia mean thyrotoxicosis. Eye disease, a diffuse goitre with a bruit and receptor antibodies make it Graves' disease. A beta blocker relieves symptoms while carbimazole takes effect. Always warn about agranulocytosis, and stress that smoking endangers the eyes.

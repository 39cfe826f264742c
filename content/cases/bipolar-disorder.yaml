format: 1
id: imogen-chaudhry
title: My family made me come
specialty: Psychiatry
difficulty: 2
presentation: change-in-behaviour
hintPool: 4

patient: {name: Imogen Chaudhry, age: 25, sex: female, manner: chatty}
setting: Mental health assessment suite, 17:00
briefing: Brought by her parents, who say that she has not been herself. She has agreed to see you alone, provided that it does not take long.
vitals: {heartRate: 92, bloodPressure: 126/78, respiratoryRate: 16, oxygenSaturation: 99, temperature: 36.8}

topics:
  money:
    name: Spending
    examples: [Have you been spending a lot of money?, Have you bought anything expensive?, Have you got into debt?, Any spending sprees?]
  special-powers:
    name: Special abilities
    examples: [Do you have any special powers?, Do you have special abilities or talents?, Do you feel you have a special mission?]
  thought-speed:
    name: Speed of thought
    examples: [Are your thoughts racing?, Is your mind going faster than usual?, Do you have lots of ideas at once?]
  risk-taking:
    name: Taking risks
    examples: [Have you been taking risks?, Have you done anything reckless or impulsive?, Have you done anything out of character?]
  insight:
    name: Her view of treatment
    examples: [Do you think you are unwell?, Do you think you need treatment?, Would you agree to stay in hospital?]
  past-lows:
    name: Earlier low moods
    examples: [Have you ever been depressed?, Have you had low periods in the past?, Have you ever had the opposite of this mood?]

symptoms:
  elevated-mood:
    answer: I feel wonderful, the best I've ever felt, and apparently that's a problem now. | I'm on top of the world, and why shouldn't I be?
    onset: About twelve days ago. It was like someone turned the colour up. | Nearly two weeks.
    onset-speed: Over two or three days. Up and up, like a lift. | Within a few days.
    trigger: My GP doubled my sertraline a month ago, and then everything just clicked. | It came after the sertraline went up.
    character: Electric. My thoughts are racing, ten at once, and every one's a winner. | Fizzing, with my thoughts racing.
    severity: Eleven out of ten. Twelve! | Off the scale.
    timing: All day and all night. It doesn't dip. | Constantly.
    progression: Better every day. Bigger, brighter, faster. | It keeps building.
    aggravating: People telling me to calm down. Then I do get cross, I'll admit. | Being contradicted makes me snap.
    relieving: Nothing brings me down, and why would I want it to? | Nothing slows me.
    treatments-tried: You don't treat happiness. Mum tried camomile tea. | Nothing, I don't need it.
    previous-episodes: I had five golden days at university, when I painted the whole flat and never got tired. Not as good as this. | Once, five golden days, three years ago.
  speech:
    answer: People say I'm talking too fast, but my thoughts are racing and my mouth has to keep up. | I talk quickly, because my thoughts are racing.
    onset: A week or two. | About ten days.
  concentration:
    answer: My thoughts are racing, so I do six things at once. Finishing them is for other people. Is that clock right? | I jump about, with my thoughts racing.
    onset: A couple of weeks. | Since I took off.
  psychosis:
    answer: I don't hear voices, and nobody's after me. But I do have a gift. I'm going to transform world education, and I've written to the Prime Minister. | No voices. Just a gift, and a plan for every school on earth.
    onset: I realised about a week ago. | Last week.
  appetite:
    answer: I keep forgetting to eat. Who has the time? | I'm too busy for meals.
    onset: A week or two. | Since this began.
  weight-change:
    answer: I've dropped a couple of kilos, just from dashing about. | Two kilos down.
    onset: In the last fortnight. | Two weeks.
  sexual-function:
    answer: My sex drive is through the roof, since you ask. | It's much higher than usual.
    onset: The last ten days. | Just lately.

answers:
  complaint: My family made me come. They think something's wrong, which is hilarious. I love your lanyard. | Ask my parents. I'm only here to keep them quiet.
  tell-more: They say I'm not myself, and I say I've never been more myself. Can we be quick? I've so much on. | They're fussing, and I'm busy.
  ideas: Nothing's wrong. I'm not ill, I've simply woken up. | I'm not ill at all.
  concerns: Only that you'll try to flatten me with tablets. | Being slowed down.
  expectations: Tell them I'm fine, and I'll be off. I'm certainly not staying. | A clean bill of health.
  impact: School sent me home on Monday, which is their loss. And I've spent nine thousand pounds on laptops for my project, all on cards. | I've been sent home from work, and spent nine thousand pounds.
  mood: My mood's magnificent. I'm not low in the slightest. | I've never been happier.
  sleep: I sleep two hours a night and wake up ready to go. I just don't need it. | Two hours, and I'm not tired.
  fatigue: Tired? I've got boundless energy. I cleaned the whole house at three this morning. | My energy's boundless.
  enjoyment: I enjoy everything. Everything's fascinating. | More than ever.
  anxiety: I haven't a worry in the world. | No anxiety at all.
  stress: There's no stress, except other people being slow. I've spent nine thousand pounds, but that's investment. | None, though Dad's upset about the nine thousand pounds.
  self-harm: I've no thoughts of harming myself now. Last winter I did think I'd be better off dead, but I never acted on it. | Not now. I had thoughts last winter, and never acted.
  harm-to-others: I'd never hurt anyone. I did shout at Dad when he hid my car keys. | No, I've only shouted.
  confusion: I'm not confused. I've never been clearer. | I know exactly where I am.
  memory: My memory's superb. | It's excellent.
  palpitations: No, my heart isn't racing. | No palpitations.
  temperature-intolerance: No, the heat doesn't bother me. | I'm not overheating.
  tremor: No, look, steady as a rock. | No shaking.
  headache: No, no headaches. | None.
  fever: No, I've no fever. | No temperature.
  seizure: No, I've never had a fit. | Never.
  injury: No, I haven't hit my head. | No injuries.
  fluid-intake: I drink water when I remember. | Enough, probably.
  mental-health-history: I've had depression twice, at nineteen and last winter. I couldn't get out of bed for months. I've never been in hospital. | Two bouts of depression.
  medical-history: Physically I'm perfect. I've had depression twice, but that's ancient history. | Only depression, twice.
  surgery: I've had no operations. | None.
  previous-care: I saw my GP a month ago, when I was still a bit flat. I've never seen a psychiatrist. | Only my GP.
  medication: I take sertraline, a hundred milligrams. It was doubled a month ago. | Just sertraline.
  medication-changes: My sertraline was doubled a month ago. | The sertraline went up.
  adherence: I take my tablet every morning. It's marvellous stuff. | I never miss it.
  steroids: No, I've had no steroids. | None.
  allergies: I've no allergies. | None.
  family-history: My dad's brother takes lithium. He once bought a boat, and he lives in Birmingham. | My uncle's on lithium.
  smoking: I don't smoke. | Never have.
  alcohol: I've had a few cocktails this week. Usually it's two glasses of wine at the weekend. | A bit more than usual, not much.
  recreational-drugs: I've taken no drugs, ever. No cocaine, no speed. This is all natural. | No drugs. It's all natural.
  caffeine: I have one coffee a day. I hardly need it. | Just one.
  diet: I normally eat well. This week it's mostly crisps. | Snacks, lately.
  last-period: My last period was about three weeks ago. | Three weeks back.
  periods: My periods are regular. | Monthly.
  pregnancy: I shouldn't think I'm pregnant, and I've never had a baby. | Not that I know of.
  contraception: I'm not using any contraception. It hasn't crossed my mind. | None at the moment.
  obstetric-history: I've never been pregnant. | No pregnancies.
  sexual-history: I've slept with two strangers this week, without condoms, the last two nights ago. It was my choice, though it's not like me. | Two strangers this week, with no protection.
  safety-at-home: I'm perfectly safe. My parents are just smothering. | Nobody's hurting me.
  occupation: I'm a primary teacher, for now. They've told me to stay at home this week. | I teach seven-year-olds.
  living-situation: I live alone in a flat. No children. | On my own.
  support: My parents are hovering, but I won't stay with them. | My parents, whether I like it or not.
  driving: I drive brilliantly. I did a hundred and ten on the motorway on Sunday. | Yes, and fast.
  travel: I haven't been abroad, but I've booked New York for Friday. | Not yet.
  immunisation: I've had all my jabs. | Up to date.
  money: I've spent nine thousand pounds on laptops, all on cards. It's not spending, it's investing. | Nine thousand, and worth every penny.
  special-powers: I do have a gift, since you ask. I'm going to transform world education, and I've written to the Prime Minister. | It's a gift. Every school on earth will use my plan.
  thought-speed: My thoughts are racing, ten at once, and every one's a winner. | They're going like a train.
  risk-taking: I did a hundred and ten on the motorway on Sunday, and I've slept with two strangers this week. I call it living. | Fast driving and two strangers. It's not like me, I suppose.
  insight: I'm not unwell, I don't need treatment and I'm certainly not staying. | There's nothing to treat, so no.
  past-lows: I'm anything but low now. I've had depression twice, at nineteen and last winter, but that was a different person. | Twice, for months each time.

findings:
  little-sleep:
    label: Reduced need for sleep, with high energy
    weight: 3
    topics: [sleep, fatigue]
    tells: [two hours, boundless]
    why: Sleeping little without tiring is the most telling symptom of mania, and differs from insomnia.
    question: How have you been sleeping?
    nudge: Ask about her nights, and how she feels after them.
    direction: Sleep changes in different ways in different mental illnesses.
  fast-thoughts:
    label: Racing thoughts
    weight: 2
    topics: [elevated-mood.character, speech, concentration, thought-speed]
    tells: [thoughts are racing]
    why: This is how flight of ideas feels from the inside.
    question: How is your concentration?
    nudge: Ask what her thinking and concentration are like.
    direction: The form of thought is as informative as its content.
  grand:
    label: Believes she has a world-changing gift
    weight: 2
    topics: [psychosis, special-powers]
    tells: [gift]
    why: A grandiose delusion that matches her mood makes this mania rather than hypomania.
    question: Have you had any unusual beliefs or experiences?
    nudge: Explore any unusual beliefs or experiences.
    direction: Losing touch with reality changes the severity.
  spending:
    label: Ruinous spending
    weight: 2
    topics: [impact, stress, money]
    tells: [nine thousand]
    why: Marked impairment defines mania, and debt outlasts the episode.
    question: How has this affected your work and daily life?
    nudge: Ask what effect this has had on her work and everyday life.
    direction: Consequences measure severity better than her own rating.
  vulnerable:
    label: Taking dangerous risks
    weight: 2
    topics: [sexual-history, driving, risk-taking]
    tells: [strangers, motorway]
    why: Risk in mania includes exploitation, pregnancy and accidents, as well as self-harm.
    question: Have you had any new sexual partners recently?
    nudge: Assess risk widely, including relationships and the road.
    direction: Poor judgement can endanger someone who has no wish to be harmed.
  lows:
    label: Two earlier depressive episodes
    weight: 3
    topics: [mental-health-history, medical-history, past-lows]
    tells: [depression]
    why: The illness usually begins with depression, years before the first high.
    question: Have you had any mental health problems in the past?
    nudge: Ask about her mental health in earlier years.
    direction: One episode is a snapshot, and the diagnosis lies in the course.
  antidepressant:
    label: Antidepressant recently increased
    weight: 2
    topics: [medication, medication-changes, elevated-mood.trigger]
    tells: [sertraline]
    why: Antidepressants can precipitate and sustain mania.
    question: Do you take any medicines?
    nudge: Check what she is prescribed, and any change to it.
    direction: Medicines can change behaviour, for better or worse.
  no-drugs:
    label: No stimulant use
    weight: 1
    topics: [recreational-drugs]
    tells: [all natural]
    why: Cocaine and amphetamine can produce the same picture.
    question: Have you taken any recreational drugs?
    nudge: Ask about substances.
    direction: A chemical cause must be excluded first.
  family:
    label: An uncle takes lithium
    weight: 1
    topics: [family-history]
    tells: [lithium]
    why: It is among the most heritable psychiatric illnesses.
    question: Does any illness run in your family?
    nudge: Ask about mental illness in her relatives.
    direction: Family history shifts the odds between similar conditions.

examination:
  mental-state:
    finding: Brightly dressed, overfamiliar and unable to stay seated. Speech is loud, rapid and hard to interrupt, leaping between topics by puns. Elated, and irritable when challenged. She is unshakeably sure of a special mission. No hallucinations or suicidal thoughts. No insight, and she cannot weigh the risks of refusing care.
    required: It establishes the syndrome, the risks and her insight.
    nudge: Make a formal assessment of her appearance, speech, mood, thought and insight.
  cognition:
    finding: Alert and fully oriented. Distractible, but recall is intact and there is no fluctuation.
    required: Clear consciousness argues against delirium or encephalitis.
    nudge: Check that she is oriented.
  general:
    finding: Restless, in vivid make-up. No sweating, tremor or needle marks. Pupils of normal size.

tests:
  urine-drug-screen:
    essential: Stimulants are the commonest mimic.
    nudge: Confirm objectively that she has taken nothing.
  tft:
    essential: Thyrotoxicosis can mimic it, and a baseline is needed for treatment.
    nudge: One overactive gland can speed up the mind.
  pregnancy-test:
    essential: She has had unprotected sex, and the result affects prescribing. It must be repeated in three weeks.
    alternatives: [serum-hcg]
    nudge: One bedside test is needed before prescribing for any young woman.
  ct-head:
    inappropriate: She is oriented, with a typical history and no neurological sign.
  lumbar-puncture:
    inappropriate: There is no fever, seizure or clouding of consciousness.
reasonableTests: [lipids, prolactin, sti-screen, syphilis-serology, hepatitis-serology, b12-folate, ethanol-level, alcohol-audit, phq-9, cognitive-test, mri-head, neuronal-antibodies]

diagnosis:
  title: Bipolar disorder
  code: F31
  synonyms: [bipolar, bipolar affective disorder, BPAD, bipolar I disorder, bipolar 1, mania, manic episode, acute mania, mania with psychosis, manic depression]
  giveaways: [manic, hypomania]
  for:
    finding.little-sleep: Reduced need for sleep
    finding.grand: Grandiosity
    finding.lows: Earlier depression
    exam.mental-state: Elation with pressured speech

rivals:
  - title: Schizophrenia
    for: {finding.grand: A delusion in a young adult}
    against: {exam.mental-state: Mood dominates and the belief matches it, finding.lows: An episodic course}
  - title: Drug-induced psychosis
    for: {finding.fast-thoughts: Overactivity and fast thought}
    against: {finding.no-drugs: No drug use, test.urine-drug-screen: Negative screen}
  - title: Graves' disease
    for: {answer.weight-change: Restlessness and weight loss}
    against: {test.tft: Normal thyroid function}

management:
  actions:
    stop-ssri:
      label: Stop the antidepressant
      weight: 3
      wordings: [stop sertraline, stop antidepressant, stop SSRI, withdraw sertraline]
    antipsychotic:
      label: Offer an antipsychotic
      weight: 3
      wordings: [antipsychotic, olanzapine, quetiapine, risperidone, haloperidol, aripiprazole]
    admit:
      label: Arrange urgent psychiatric care, with a Mental Health Act assessment if she refuses
      weight: 2
      wordings: [Mental Health Act, MHA, section 2, psychiatric admission, admit, crisis team]
    calm:
      label: Provide calm and short-term sedation
      weight: 1
      wordings: [lorazepam, benzodiazepine, low stimulus, calm environment, promethazine]
    protect:
      label: Protect her from financial and driving risks
      weight: 2
      wordings: [stop driving, DVLA, safeguarding, finances, risk assessment]
    sexual-health:
      label: Offer emergency contraception and infection screening
      weight: 1
      wordings: [emergency contraception, STI screen, sexual health, contraception]
    long-term:
      label: Plan relapse prevention
      weight: 2
      wordings: [lithium, mood stabiliser, psychoeducation, relapse prevention]
  harmful:
    valproate:
      label: Starting valproate
      penalty: 3
      why: It is highly teratogenic, and she could become pregnant.
      wordings: [valproate, Depakote, Epilim, valproic acid]
    more-ssri:
      label: Increasing the antidepressant
      penalty: 2
      why: It would drive her higher.
      wordings: [increase sertraline, increase antidepressant, venlafaxine]
  modelPlan: She is at risk and lacks insight, so arrange a Mental Health Act assessment for admission. Stop sertraline. Offer olanzapine after baseline tests, with short-term lorazepam in a calm environment. She must stop driving. Address safeguarding and her finances with her family. Offer emergency contraception and an STI screen. Once she is well, discuss lithium and psychoeducation.

hints:
  thinking:
    - needs: []
      leadsTo: finding.little-sleep
      text: Someone brought by others may not see anything as a symptom. Ask about neutral facts, such as her hours in bed.
    - needs: [finding.little-sleep]
      leadsTo: finding.spending
      text: Her drive is far above normal. Find out what it has cost her, since that sets the severity.
    - needs: [finding.little-sleep, finding.fast-thoughts]
      leadsTo: finding.lows
      text: You have described today's episode. To name the illness, ask what her mood has done over the years.
  historyDone: Twelve days of high mood, drive and costly judgement follow two long lows. Think about the whole course, and what tipped her upwards.
  examinationDone: Everything is fast and expansive, yet she is fully oriented. Her lack of insight matters for what you do next.
  investigationsDone: Neither a drug nor her thyroid explains this, so the history stands.

teaching: Mania is at least a week of elated or irritable mood with increased energy, and marked impairment or psychosis. One episode is enough to diagnose bipolar I disorder. Ask about past highs before treating any depression. Assess risks to money, sexual safety, work and driving as well as life. Stop the antidepressant, offer an antipsychotic, and avoid valproate in anyone who could become pregnant.

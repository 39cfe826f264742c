format: 1
id: andrew-sokolov
title: Running on empty
specialty: Primary care
difficulty: 1
presentation: tiredness
hintPool: 3
patient: {name: Andrew Sokolov, age: 43, sex: male, manner: guarded}
setting: GP surgery, 15:20
briefing: He has cancelled this appointment twice. He told the receptionist that he needs a blood test for tiredness.
vitals: {heartRate: 70, bloodPressure: 124/78, respiratoryRate: 14, oxygenSaturation: 99, temperature: 36.6}

topics:
  future:
    name: View of the future
    examples: [How do you see the future?, Do you think things will get better?, Is there anything you look forward to?]
  protective:
    name: What keeps him going
    examples: [What stops you?, What keeps you going?, What would stop you acting on those thoughts?]

symptoms:
  fatigue:
    answer: I'm tired. I've nothing in the tank. | No energy at all.
    onset: About four months. | Four months, maybe.
    onset-speed: Gradually, over a few weeks. | It crept in.
    trigger: I suppose it was after I was made redundant. | After being made redundant.
    character: Heavy. Everything's an effort, even a shower. | Like carrying a weight about.
    severity: Seven out of ten. | Pretty bad.
    timing: Every day. Mornings are the worst. | Worst first thing.
    progression: Slowly worse. | It's not lifting.
    aggravating: Having to deal with people. | Forms, phone calls, people.
    relieving: Nothing much. It eases a little by evening. | Rest doesn't help.
    exertional: It's no different whether I do things or not. | It isn't about effort.
    treatments-tried: Vitamins. No difference. | Only vitamins.
    previous-episodes: Not like this. | No, never.
  mood:
    answer: Low. I feel low all day, nearly every day. Like I've let everyone down. | I feel low, and useless.
    onset: Three or four months. | About as long as the tiredness.
    timing: Every day. Worst in the morning. | There aren't good days.
    severity: The worst I've felt. | Bad.
    progression: It's been sinking. | Worse than it was.
  enjoyment:
    answer: I don't enjoy anything. I watched my son score last week and felt nothing. | I don't enjoy things any more.
    onset: About three months. | A few months.
  sleep:
    answer: I wake at four and lie there going over things. | I wake at four, every day.
    onset: Two or three months. | A few months.
    timing: Most nights. | Nearly every night.
  appetite:
    answer: I've no appetite. I eat because it's put there. | No appetite.
    onset: A couple of months. | Two months.
  weight-change:
    answer: I've lost about three kilos. I've no appetite. | A bit lighter, with no appetite.
    onset: Over two or three months. | The last few months.
  concentration:
    answer: I can't concentrate. I read the same line over and over. | I keep rereading the same line.
    onset: Three months. | A few months.
  self-harm:
    answer: Some nights I think it'd be easier not to wake up. I've made no plans and I've never done anything. I wouldn't, because of the kids. | I've wished I would not wake up. No plans, no attempts. The kids stop me.
    onset: The last month or so. | A few weeks.
    timing: Once or twice a week. It passes. | Now and then, at night.
    progression: They're no stronger than they were. I'd tell someone if they were. | About the same.
    previous-episodes: I've never harmed myself. | Never.
  anxiety:
    answer: I worry about money. No panic attacks. | Some worry, mostly bills.
    onset: Four months. | A few months.
  sexual-function:
    answer: I've no sex drive. | That's gone.
    onset: Three months or so. | A few months.
answers:
  complaint: I'm tired all the time. I thought a blood test might show something. | Just tiredness. I'm running on empty.
  tell-more: I don't know what to say. I'm not firing properly. | I'm not good at this sort of thing.
  ideas: Iron, maybe. My wife thinks it's something else. | I'd like it to be something physical.
  concerns: That I'm no use to my family like this. | That I won't get back to normal.
  expectations: Blood tests. I don't know. Some help, I suppose. | To feel like myself.
  impact: I've stopped answering friends. Some days I don't get dressed until the school run. | I'm not doing much of anything.
  stress: I was made redundant five months ago, after sixteen years. The savings are nearly gone. | Being made redundant, and money.
  elevated-mood: No. I've never been high or full of energy, or gone without sleep. | Never been high, no.
  psychosis: No voices or anything like that. | Nothing strange.
  harm-to-others: No. I'd never hurt anyone, least of all my family. | Never.
  memory: My memory's all right when I take things in. | It's not memory as such.
  snoring: I don't snore. | My wife says not.
  temperature-intolerance: I don't feel the cold. | No.
  thirst: I'm not thirsty. | No more than usual.
  bowel-habit: My bowels are normal. | No change.
  night-sweats: No night sweats. | None.
  sweating: I'm not sweaty. | No sweating.
  medical-history: I've no medical problems. | Nothing.
  mental-health-history: I've never seen anyone about my mental health. | No past problems.
  surgery: I had my appendix out at twelve. | Just my appendix.
  admissions: Only for my appendix, as a boy. | Once, as a child.
  medication: I take no medication. | Nothing.
  supplements: Just a multivitamin. Nothing herbal. | Only vitamins.
  allergies: No allergies. | None.
  family-history: My mother had a bad spell with her nerves and took tablets. Nobody's taken their life. | Mum had trouble with her nerves.
  alcohol: A couple of beers, three nights a week. No more than I used to. | About six beers a week.
  smoking: I don't smoke. | Never have.
  recreational-drugs: No drugs. | None.
  caffeine: Two coffees a day. | A couple of cups.
  diet: I eat a bit of whatever the family has. | Normal food, less of it.
  exercise: I used to run, and coach my son's team. I don't enjoy it now, so I stopped. | Nothing now. I don't enjoy it.
  occupation: I was a print manager. I was made redundant five months ago. | Nothing, since I was made redundant.
  living-situation: I live with my wife and two kids, nine and twelve. They're well looked after. | Wife and two children.
  support: My wife's on my side. I haven't told her how bad it is, but I could. | My wife, and my brother.
  safety-at-home: Home's safe. Just quiet. | Everyone's safe.
  sexual-history: Only my wife. | Just her.
  travel: I've not been abroad. | No travel.
  immunisation: I've had the usual jabs. | All of them.
  driving: I drive. It's not been a problem. | Yes, the school run.
  future: I can't picture things getting better. I'd like to be wrong. | It looks pretty bleak from here.
  protective: The kids, and my wife. They're what keeps me going. | My family.
findings:
  mood:
    label: Persistent low mood
    weight: 3
    topics: [mood]
    tells: [feel low]
    why: Low mood for most of the day, for at least two weeks, is a core symptom.
    question: How has your mood been?
    nudge: Ask how he has been feeling in himself.
    direction: People often bring a bodily complaint because it is easier to say.
  anhedonia:
    label: Loss of pleasure
    weight: 3
    topics: [enjoyment, exercise]
    tells: [don't enjoy]
    why: Anhedonia is the other core symptom. Physically tired people still want to do things.
    question: Do you still enjoy the things you used to?
    nudge: Ask about his interests and pleasures.
    direction: Being unable to do things differs from not wanting to.
  suicide:
    label: Passive thoughts of death, with no plan
    weight: 3
    topics: [self-harm]
    tells: [not to wake up, not wake up]
    why: Thoughts, plans, past acts and protective factors shape the safety plan. Asking does not raise the risk.
    question: Have you had any thoughts of harming yourself or ending your life?
    nudge: Ask gently and directly about his safety.
    direction: He will not raise the most important subject himself.
  waking:
    label: Early morning waking
    weight: 2
    topics: [sleep]
    tells: [wake at four]
    why: It is a biological symptom, and suggests a more severe episode.
    question: How are you sleeping?
    nudge: Ask about his nights.
    direction: Which part of the night is disturbed matters.
  appetite:
    label: Loss of appetite
    weight: 1
    topics: [appetite, weight-change]
    tells: [no appetite]
    why: It counts towards severity.
    question: How is your appetite?
    nudge: Ask about eating.
    direction: Basic drives show how deep a problem goes.
  concentration:
    label: Poor concentration
    weight: 1
    topics: [concentration]
    tells: [same line]
    why: It is part of the syndrome, and hampers his search for work.
    question: How is your concentration?
    nudge: Ask how well he can focus.
    direction: Tiredness can be mental as well as physical.
  redundancy:
    label: Lost his job five months ago
    weight: 2
    topics: [stress, occupation, fatigue.trigger]
    tells: [redundant]
    why: Loss of role and money precipitated the episode and keeps it going.
    question: Has anything stressful happened recently?
    nudge: Find out what was going on in his life when this began.
    direction: Symptoms have a context.
  no-mania:
    label: No past elation
    weight: 2
    topics: [elevated-mood]
    tells: [been high]
    why: An antidepressant alone can provoke mania in bipolar disorder.
    question: Have you ever had spells of feeling unusually high or energetic?
    nudge: Ask whether he has ever swung the other way.
    direction: The answer decides which treatments are safe.
examination:
  mental-state:
    finding: Unshaven, with little eye contact and slow, quiet speech. Mood is low and affect flat, and he is briefly tearful. Thoughts of guilt and failure, without delusions or hallucinations. Fleeting wishes to be dead, with no intent or plan. He accepts help.
    required: It grades severity and records psychosis and risk.
    nudge: Make a formal assessment of his mental state.
  general:
    finding: Tired-looking, with slightly loose clothes. No pallor, jaundice, goitre or signs of self-injury.
    required: A physical cause should be looked for once.
    nudge: He came with a physical complaint, so look him over.
  cognition: {finding: Alert and oriented. Slow on the months backwards but accurate. Recall intact.}
  abdominal: {finding: "Soft and not tender, with an old appendix scar. No mass or enlarged organ."}
tests:
  phq-9: {reasonable: "The diagnosis is clinical, but a score gives a baseline.", report: PHQ-9 score 19 out of 27. The item on thoughts of death is marked for several days.}
  tft:
    essential: One simple screen for a physical cause of four months' fatigue is warranted.
    alternatives: [fbc]
    nudge: Exclude a common physical mimic with a simple blood test.
  gad-7: {reasonable: Anxiety often coexists., report: GAD-7 score 7.}
  ct-head: {inappropriate: He has no neurological symptom or sign.}
  ct-staging: {inappropriate: His small weight loss is explained by eating less.}
reasonableTests: [ferritin, b12-folate, vitamin-d, coeliac-serology, alcohol-audit, epworth, testosterone, ggt, iron-studies, cortisol]
diagnosis:
  title: Depression
  code: F32
  synonyms: [major depression, depressive episode, major depressive disorder, MDD, clinical depression, unipolar depression, depressive disorder, depressive illness, reactive depression]
  giveaways: [antidepressant]
  for:
    finding.mood: Months of low mood
    finding.anhedonia: Anhedonia
    finding.waking: Early waking
    test.phq-9: PHQ-9 of 19
rivals:
  - title: Hypothyroidism
    for: {finding.concentration: Tired and slowed}
    against: {finding.appetite: Losing weight, test.tft: Normal TSH}
  - title: Adjustment disorder
    for: {finding.redundancy: Follows a loss}
    against: {finding.anhedonia: A full and pervasive syndrome, finding.waking: Biological symptoms}
  - title: Bipolar disorder
    for: {finding.mood: A low episode}
    against: {finding.no-mania: Never elated}
management:
  actions:
    therapy: {label: Offer psychological therapy, weight: 3, wordings: [CBT, talking therapy, cognitive behavioural therapy, behavioural activation, IAPT, counselling, psychotherapy]}
    ssri: {label: Offer an antidepressant, weight: 3, wordings: [SSRI, sertraline, antidepressant, fluoxetine, citalopram, mirtazapine]}
    safety: {label: Agree a safety plan with crisis contacts, weight: 3, wordings: [safety plan, crisis line, crisis number, Samaritans, crisis team, suicide risk]}
    review: {label: Review within one to two weeks, weight: 2, wordings: [review in one week, review in 2 weeks, early review, follow up in 2 weeks]}
    counsel: {label: Explain delayed benefit and early side effects, weight: 1, wordings: [side effects, weeks to work, initial worsening, six months]}
    social: {label: Address money and support, weight: 1, wordings: [social prescribing, debt advice, involve wife, employment support, Citizens Advice]}
    routine: {label: Encourage activity and routine, weight: 1, wordings: [exercise, sleep hygiene, daily routine, physical activity]}
  harmful:
    tricyclic: {label: Prescribing a tricyclic, penalty: 2, why: They are dangerous in overdose and he has thoughts of death., wordings: [amitriptyline, dosulepin, tricyclic]}
    benzodiazepine: {label: Prescribing a benzodiazepine, penalty: 1, why: It does not treat the illness and causes dependence., wordings: [diazepam, benzodiazepine, temazepam]}
  modelPlan: Explain the diagnosis and that it is treatable. Offer CBT together with sertraline 50 mg, explaining side effects and that it takes weeks to work. Write a safety plan with him, including the crisis line, and involve his wife if he agrees. Social prescribing and debt advice. Gentle exercise and a daily routine. Review in one week.
hints:
  thinking:
    - {needs: [], leadsTo: finding.mood, text: Tiredness begins in the mind as often as in the body. Ask about his spirits.}
    - {needs: [finding.mood], leadsTo: finding.anhedonia, text: Sadness is not always illness. Find out whether anything still lifts him.}
    - {needs: [finding.mood], leadsTo: finding.suicide, text: He believes he has failed people. Ask how dark his thoughts have become.}
  historyDone: Count the core and the biological symptoms, and how long they have lasted. Then weigh risk against what protects him.
  examinationDone: The body is sound. His speech, affect and thoughts are the signs.
  investigationsDone: One normal screen is enough. No further test will add to what he can tell you.
teaching: Depression often presents as tiredness, especially in men. Two questions, on mood and on enjoyment, screen for it. Always ask about suicide and about past elation. For a more severe episode, offer therapy and an antidepressant together, agree a safety plan, and review within a week when there are suicidal thoughts.

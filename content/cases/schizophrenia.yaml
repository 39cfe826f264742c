format: 1
id: callum-verhoeven
title: Not himself lately
specialty: Psychiatry
difficulty: 2
presentation: change-in-behaviour
hintPool: 4

patient: {name: Callum Verhoeven, age: 22, sex: male, manner: guarded}
setting: Community mental health clinic, 14:30
briefing: Referred by his GP because his mother says that he has changed. She is in the waiting room. He has taken the chair nearest the door.
vitals: {heartRate: 78, bloodPressure: 122/76, respiratoryRate: 14, oxygenSaturation: 99, temperature: 36.6}

topics:
  commands:
    name: Commands from voices
    examples: [Do the voices tell you to do things?, What do the voices say?, Do they give you commands or orders?]
  insight:
    name: His view of treatment
    examples: [Do you think you are unwell?, Do you think you need treatment?, Would you accept help from our team?]

symptoms:
  anxiety:
    answer: I'm on edge. Anyone would be, in my position. | I don't feel at ease.
    onset: Eight months, about. Since the spring. | About eight months.
    onset-speed: Slowly. Things felt wrong for a while before I understood. | It built up.
    trigger: Nothing happened to me. I just started noticing things. | I started noticing things.
    character: It's not nerves. It's knowing that I'm being watched. | The feeling of being watched.
    severity: Bad. I can't relax anywhere. | Eight out of ten.
    timing: All the time. It doesn't come in attacks. | Every day.
    progression: It's got worse since the summer. | Worse.
    aggravating: Going outside. Phones. | Being around people.
    relieving: Headphones help a bit. And keeping the curtains shut. | Loud music.
    treatments-tried: I've not taken anything. I don't need tablets. | Nothing.
    previous-episodes: No. I was fine before. | Never.
  psychosis:
    answer: I'm being watched, by people in the flat opposite. I hear two of them discussing me when nobody's there. And they put thoughts in my head that aren't mine. | I'm being watched. I hear them discussing me, and some of my thoughts aren't mine.
    onset: I've been sure for about eight months. | Eight months or so.
    character: A man and a woman, out loud, like you are. They say things like, he's getting up now. They don't give orders. | Two voices, commenting on what I do.
    timing: Most of the day, every day. | Daily.
    severity: I'm completely certain. It isn't imagination. | A hundred per cent.
    progression: It's more often now. | It's increasing.
    aggravating: When it's quiet. | Silence.
    relieving: Headphones drown them a bit. | Music.
  concentration:
    answer: I can't follow a page. My thoughts stop dead, and then there are ones that aren't mine. | It's bad. Some of the thoughts aren't mine.
    onset: Months. | Since the spring.
  enjoyment:
    answer: I don't bother with things now. I've stopped seeing my mates. I'm not sad about it. I just don't. | I've stopped seeing people, and I don't do much.
    onset: Over a year. That came first. | More than a year.
  appetite:
    answer: I get hungry. I only eat things that come sealed. | I'm careful what I eat.
    onset: A few months. | Since the summer.
  weight-change:
    answer: I've lost a bit. My jeans are loose. | A few kilos.
    onset: Over a few months. | Since the summer.
  fatigue:
    answer: I'm not tired exactly. I just can't get started. | I've no drive.
    onset: A year or so. | A long time.

answers:
  complaint: Mum thinks I've changed. I'm just on edge. Who reads these notes? | I'm a bit on edge. It was Mum's idea to come.
  tell-more: There's stuff going on. I don't know if I can talk about it here. | It's complicated. You'd have to ask.
  ideas: I'm not ill. I'm being watched, and nobody believes me. | It's not an illness. I'm being watched.
  concerns: That you'll lock me up. Or that Mum gets dragged into it. | Being put in hospital.
  expectations: I want it to stop. I'd talk to someone, if they came to the house. | Some peace. I'd see someone at home.
  impact: I dropped out of my course, and I've stopped seeing anyone. I mostly stay in my room. | I dropped out, and I've stopped seeing people.
  mood: I'm not depressed, and I've never been high. I don't feel much of anything, except wary. | Not depressed. Just blank.
  elevated-mood: No. I've never been high or full of energy. I'm not depressed either. | I've never been high.
  sleep: I stay up at night and sleep in the day. About eight hours. | Enough, but in the daytime.
  stress: Nothing bad's happened, apart from all this. | No other stress.
  self-harm: I've no plans to hurt myself, and I never have. Some nights I think I can't go on like this. | No plans to hurt myself, though it wears me down.
  harm-to-others: I don't want to hurt anybody. I've not confronted anyone, and I don't carry anything. | I wouldn't hurt anybody.
  safety-at-home: Mum's fine. It's not her I'm worried about. | Nobody at home hurts me.
  hearing: My ears are fine. That's not the problem. | I hear fine.
  vision: My eyes are fine. I don't see things. | Nothing wrong with my sight.
  smell-taste: No odd smells or tastes. | None.
  confusion: I'm not confused. I know what day it is. | I know where I am.
  memory: My memory's okay. | It's fine.
  speech: I talk less. There's not much to say. | I can talk fine.
  headache: No headaches. | None.
  seizure: I've never had a fit. | No fits.
  fever: No fever. | I've not been ill.
  injury: I've never hit my head. | No injuries.
  palpitations: No, my heart doesn't race. | No.
  tremor: No, I don't shake. | No tremor.
  eating-behaviour: It's not about my weight. I don't make myself sick. | It's nothing to do with dieting.
  mental-health-history: I've never seen anyone for my mental health before. | No history.
  medical-history: I've no medical problems. | Nothing.
  surgery: No operations. | None.
  previous-care: I saw the GP last week, with Mum. No tests. | Only the GP.
  medication: I don't take any medication. | Nothing.
  allergies: No allergies. | None.
  family-history: My dad's been in psychiatric hospital a few times. He has an injection every month. I don't see him. | My dad has a monthly injection, for his mind.
  smoking: I smoke about fifteen roll-ups a day. | Fifteen a day.
  alcohol: I don't drink. I need to stay sharp. | No alcohol.
  recreational-drugs: I smoked weed at weekends when I was seventeen. Nothing for two years. Nothing else, ever. | Some weed, but not for two years.
  caffeine: A couple of cans of cola. | Not much.
  diet: Crisps, tins, cereal bars. Things in packets. | Packet food.
  exercise: I used to skate. Not now. | Nothing now.
  occupation: I was doing computer science. I dropped out in May. | Nothing, since I dropped out.
  living-situation: I live with my mum. Just us. No kids in the house. | With Mum.
  support: Mum does everything. You can talk to her, I suppose. | Only Mum.
  travel: I've not been anywhere. | No travel.
  immunisation: I had the school jabs. | The usual ones.
  sexual-history: I'm not with anyone. Not for two years. | No one.
  driving: I don't drive. | No licence.
  commands: I hear two of them discussing me, saying what I'm doing. They don't give orders. | They only comment. They never tell me to do anything.
  insight: I don't think I'm ill. I'd talk to someone, if they came to the house. | It's not an illness, but I'd see someone at home.

findings:
  persecuted:
    label: Convinced that he is under surveillance
    weight: 3
    topics: [psychosis, ideas, anxiety.character]
    tells: [being watched]
    why: A fixed, false belief held without evidence is a persecutory delusion.
    question: What do you think is going on?
    nudge: Ask for his own explanation, without challenging it.
    direction: His unease may have a reason that makes sense to him.
  voices:
    label: Hears voices talking about him
    weight: 3
    topics: [psychosis, commands]
    tells: [discussing me]
    why: Third-person voices and running commentary are characteristic.
    question: Do you ever hear voices when nobody is there?
    nudge: Ask, in a matter-of-fact way, about unusual perceptions.
    direction: People seldom volunteer these experiences, but often answer a direct question.
  insertion:
    label: Thoughts that are not his own
    weight: 2
    topics: [psychosis, concentration]
    tells: [aren't mine]
    why: Thought insertion is a disturbance of the boundary of the self, and a core symptom.
    question: How is your concentration?
    nudge: Ask what his thinking and concentration are like.
    direction: Trouble with thinking can be more than distraction.
  duration:
    label: Eight months of symptoms
    weight: 2
    topics: [anxiety.onset, psychosis.onset]
    tells: [eight months]
    why: The diagnosis needs at least a month of symptoms, which excludes a brief psychotic episode.
    question: When did the anxiety start?
    nudge: Establish how long this has lasted.
    direction: Duration separates several conditions that look alike on the day.
  decline:
    label: Withdrawal and loss of function
    weight: 2
    topics: [enjoyment, impact, occupation]
    tells: [stopped seeing, dropped out]
    why: Negative symptoms often come first, and predict disability.
    question: How has this affected your daily life?
    nudge: Compare his studies and friendships with a year ago.
    direction: What has gone from his life matters as much as what has appeared.
  no-mood:
    label: No mood episode
    weight: 1
    topics: [mood, elevated-mood]
    tells: [not depressed, never been high]
    why: Psychosis confined to depression or mania would be a mood disorder.
    question: How has your mood been?
    nudge: Ask about his mood, in both directions.
    direction: You need to know whether mood is driving the rest.
  drug-free:
    label: No drugs for two years
    weight: 2
    topics: [recreational-drugs]
    tells: [weed]
    why: Early cannabis use is a risk factor, but cannot explain symptoms that began long after he stopped.
    question: Do you use any recreational drugs?
    nudge: Take a drug history, with dates.
    direction: The timing decides whether a substance could be responsible.
  risk:
    label: No plan to harm himself
    weight: 2
    topics: [self-harm]
    tells: [plans to hurt]
    why: Suicide risk is highest early in the illness, and the answer decides whether he can be treated at home.
    question: Have you had any thoughts of harming yourself?
    nudge: Ask directly about the risk to himself.
    direction: It determines where he can safely be cared for.
  father:
    label: Father has a long-term mental illness
    weight: 1
    topics: [family-history]
    tells: [injection]
    why: An affected parent raises the lifetime risk to about one in ten.
    question: Does any illness run in your family?
    nudge: Ask about mental health in his family.
    direction: It affects both the odds and his fears.
  no-violence:
    label: No wish to harm others
    weight: 1
    topics: [harm-to-others]
    tells: [hurt anybody]
    why: Frightened people sometimes act against those they fear, so ask about confrontation and weapons.
    question: Have you had any thoughts of harming other people?
    nudge: Assess the risk to the people around him.
    direction: A risk assessment looks outwards as well as inwards.

examination:
  mental-state:
    finding: Unkempt and watchful, with little eye contact. He pauses as if listening. Speech is sparse, and sometimes stops in mid-sentence. Affect is flat, and mood neither low nor raised. He holds a fixed belief that he is monitored, and describes voices and inserted thoughts. No intent to harm. He denies illness but will accept visits.
    required: It documents the symptoms, the risk and his willingness to engage.
    nudge: Work through his appearance, speech, affect, thought, perception and insight.
  cognition:
    finding: Alert and fully oriented. Slow on tests of attention, with intact recall and no fluctuation.
    required: Clear consciousness separates this from delirium.
    nudge: Test orientation and attention.
  general:
    finding: Thin, with unwashed hair and tar-stained fingers. No needle marks or injuries.

tests:
  urine-drug-screen:
    essential: Drug-induced psychosis is the main alternative at his age.
    nudge: Check his account of substances with a simple test.
  fbc:
    essential: Basic blood tests screen for physical illness and give a baseline before treatment.
    alternatives: [urea-electrolytes, lft, tft]
    nudge: Do not skip the routine blood screen for a physical cause.
  phq-9:
    reasonable: Depression often coexists.
    report: PHQ-9 score 8, from poor interest and concentration.
  gad-7:
    reasonable: It measures distress, but not its cause.
    report: GAD-7 score 11.
  ct-head:
    inappropriate: Routine imaging is not advised in a first episode without neurological features.
  eeg:
    inappropriate: Nothing suggests seizures.
reasonableTests: [lipids, prolactin, b12-folate, syphilis-serology, neuronal-antibodies, cognitive-test, alcohol-audit, mri-head, ethanol-level, hepatitis-serology]

diagnosis:
  title: Schizophrenia
  code: F20
  synonyms: [paranoid schizophrenia, first-episode schizophrenia, first-episode psychosis, schizophrenic disorder, FEP]
  giveaways: [schizophrenic, psychosis, psychotic]
  for:
    finding.voices: Third-person voices
    finding.insertion: Thought insertion
    finding.duration: Eight months of symptoms
    finding.decline: Social decline

rivals:
  - title: Drug-induced psychosis
    for: {finding.persecuted: Paranoia in a former cannabis user}
    against: {finding.drug-free: Two years without drugs, test.urine-drug-screen: Negative screen}
  - title: Bipolar disorder
    for: {finding.persecuted: Delusions in a young adult}
    against: {finding.no-mood: No mood episode, exam.mental-state: Flat affect and sparse speech}
  - title: Psychotic depression
    for: {finding.decline: Withdrawal and self-neglect}
    against: {finding.no-mood: Not low, finding.insertion: Experiences unrelated to guilt or mood}

management:
  actions:
    early-team:
      label: Refer urgently to the early intervention team
      weight: 3
      wordings: [early intervention, EIP, EIS, first episode service, psychosis team]
    antipsychotic:
      label: Offer an oral antipsychotic, chosen with him
      weight: 3
      wordings: [antipsychotic, aripiprazole, risperidone, olanzapine, quetiapine, amisulpride]
    therapy:
      label: Offer cognitive behavioural therapy
      weight: 2
      wordings: [CBT, CBTp, cognitive behavioural therapy, psychological therapy, talking therapy]
    family:
      label: Involve and support his mother
      weight: 2
      wordings: [family intervention, family therapy, carer support, carer's assessment, psychoeducation]
    crisis:
      label: Make a crisis plan and keep risk under review
      weight: 2
      wordings: [crisis plan, safety plan, crisis team, risk assessment, home treatment]
    physical:
      label: Check and monitor his physical health
      weight: 1
      wordings: [metabolic monitoring, baseline ECG, lipids, monitor weight, prolactin, physical health checks]
    recovery:
      label: Support a return to study or work
      weight: 1
      wordings: [supported employment, occupational therapy, vocational support, care coordinator, education support]
  harmful:
    loading:
      label: Forcing or loading medication
      penalty: 2
      why: He is calm and willing to engage. It risks side effects and his trust.
      wordings: [rapid tranquillisation, loading dose, IM haloperidol, covert medication]
  modelPlan: Refer urgently to the early intervention team, to start care at home within two weeks with a care coordinator. After a baseline ECG, weight, lipids, HbA1c and prolactin, offer a low-dose antipsychotic such as aripiprazole, chosen with him. Offer CBT and family intervention. Agree a crisis plan with him and his mother, and review risk at every visit. Advise him to stay off cannabis, and support a return to study.

hints:
  thinking:
    - needs: []
      leadsTo: finding.persecuted
      text: Being on edge is a feeling about something. Ask what he believes is happening, and stay neutral.
    - needs: [finding.persecuted]
      leadsTo: finding.voices
      text: A belief so firmly held often rests on experiences. Ask what he perceives that others do not.
    - needs: [finding.persecuted, finding.voices]
      leadsTo: finding.drug-free
      text: You have a syndrome rather than a diagnosis. Substances, mood and physical illness can each produce it.
    - needs: [finding.voices]
      leadsTo: finding.risk
      text: Living with this is frightening. Ask what it has made him think of doing.
  historyDone: Some experiences have been added to his life and much has been taken away, over many months, with neither drugs nor mood to explain it.
  examinationDone: His consciousness is clear and his affect flat. The disturbance is in belief, perception and the ownership of thought.
  investigationsDone: No substance or physical illness has appeared, so duration and course decide the name.

teaching: Schizophrenia needs at least a month of characteristic symptoms, such as persistent delusions, voices or thought interference, that drugs, mood disorder and physical illness do not explain. Withdrawal often comes first. Ask plainly, and neither argue nor collude. Always assess suicide risk and self-neglect. A shorter time untreated means a better outcome, so refer to early intervention for an antipsychotic, CBT and family work.

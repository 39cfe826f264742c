format: 1
id: alex-pemberton
title: Vomiting since last night
specialty: Emergency medicine
difficulty: 3
presentation: vomiting
hintPool: 5
patient: {name: Alex Pemberton, age: 22, sex: male, manner: guarded}
setting: Emergency department, 17:10
briefing: His housemate persuaded him to come and is in the waiting room. He told the triage nurse that it was probably something he ate.
vitals: {heartRate: 96, bloodPressure: 118/72, respiratoryRate: 17, oxygenSaturation: 99, temperature: 36.7}

topics:
  tablets-taken:
    name: Tablets taken
    examples: [Have you taken any paracetamol?, Have you taken any painkillers?, Have you taken any tablets?, Did you take anything last night?, Have you taken anything you should not have?, How many did you take?, How many tablets did you take?, How much paracetamol did you take?, When did you take them?, What time did you take the tablets?, Was it all at once?, Did you take them all in one go?]
  taken-with:
    name: Anything taken with it
    examples: [Did you take anything else with it?, Did you take any other tablets as well?, Did you mix them with anything else?]
  reason:
    name: Why he took them
    examples: [Why did you take them?, Why did you take the tablets?, What made you take so many?, Did you take them on purpose?]
  planning:
    name: Planning
    examples: [Did you leave a note?, Did you write a suicide note?, Had you planned it?, Was it planned or impulsive?]
  last-night:
    name: Last night
    examples: [What happened last night?, Did something happen last night?, Tell me about yesterday evening]

symptoms:
  nausea-vomiting:
    answer: I've been throwing up. That's all. | I keep being sick.
    onset: Since about one this morning. | It started in the night.
    onset-speed: I felt sick for an hour or so first. | Fairly quickly.
    trigger: It was a bad night. I'd rather not say, unless you ask me straight. | I just had a bad night.
    character: Just liquid now. Yellow. | Watery stuff.
    severity: I can't keep much down. | Pretty bad.
    timing: Seven or eight times. | Every couple of hours.
    progression: It eased at lunchtime, then came back. | Not really better.
    aggravating: Drinking anything. | Trying to eat or drink.
    relieving: Nothing. | Lying still, maybe.
    treatments-tried: For the sickness, just water. Nothing since it started. | Nothing for the sickness.
    previous-episodes: No. Not like this. | Never.
  abdominal-pain:
    answer: It's started aching under my right ribs. | An ache under my right ribs.
    onset: The last two or three hours. | This afternoon.
    site: Under my right ribs. | Top right.
    character: Dull. Constant. | A dull ache.
    severity: Four out of ten. | About four.
    radiation: It stays there. | Doesn't spread.
  self-harm:
    answer: Yes. I took about sixteen grams of paracetamol, all at once, at nine last night. I wanted to die then. I'm not sure now, and I won't do anything here. | I took paracetamol at nine last night, a lot. I wanted to die. Now I don't know.
    onset: I took them at nine last night. The thoughts have been there a few weeks. | Nine last night.
    severity: Far more than the packet says, about sixteen grams. No other tablets. | About sixteen grams, and no other tablets.
    trigger: I hadn't planned it. I saw a message and it all got too much. I didn't leave a note. | It was on impulse. No note.
    timing: All in one go, within a few minutes. None since. | Just the once.
    previous-episodes: I've never done anything like it before. | It's the first time.
    progression: I'm more frightened than anything now. I think I want help. | The urge is less now.
  mood:
    answer: Pretty hopeless, to be honest. Most days. | Hopeless.
    onset: About two months. | A couple of months.
    progression: Much worse this week. | It's got worse.
  enjoyment:
    answer: I've stopped bothering with things. | Nothing's fun.
    onset: A month or two. | A while.
  sleep:
    answer: I hardly sleep. | Badly.
    onset: Weeks. | A month or more.
  appetite:
    answer: I've not been eating much. Nothing today. | Not hungry.
    onset: A few weeks. | A while now.
  fatigue:
    answer: I'm wiped out. | Tired.
    onset: Weeks. Worse today. | A while.
  concentration:
    answer: I can't focus on anything. | It's bad.
    onset: A month or two. | Weeks.
  sweating:
    answer: I got sweaty when I was being sick. | A bit clammy.
    onset: Overnight. | Since last night.
answers:
  complaint: I've been sick since last night. My housemate made me come. | Just vomiting.
  tell-more: There isn't much to say. Does anyone else get told what I tell you? | I'd rather not go into it, unless you need to ask.
  ideas: I said it was food. I don't really think it's that. | I've an idea. It's hard to say out loud.
  concerns: That I've done some damage. And my parents finding out. | That it's too late to fix.
  expectations: Something for the sickness. I don't know after that. | I don't know. Help, maybe.
  impact: I've been in my room all day. | I've not done anything.
  diarrhoea: No diarrhoea. | I've had no diarrhoea.
  bowel-habit: Bowels are normal. No diarrhoea. | Normal, no diarrhoea.
  haematemesis: No blood in it. | No blood.
  vomit-content: Just yellow liquid. | Yellow and watery.
  fever: No fever. | No temperature.
  jaundice: I don't think I'm yellow. | Not that I've seen.
  confusion: I'm not confused or drowsy. | My head's clear.
  tinnitus: No ringing in my ears. | No.
  bruising: No bruising or bleeding. | None.
  urinary: I'm peeing normally. | No problems.
  thirst: I'm not especially thirsty. | Not really.
  headache: No headache. | No.
  weight-change: I'm about seventy kilos. Much the same. | Seventy kilos or so.
  psychosis: No voices or anything. | Nothing like that.
  stress: My girlfriend ended it last week. And I've failed my resits, and not told anyone. | She ended it, and I failed my resits.
  recent-food: I didn't actually eat anything dodgy. Toast, yesterday lunchtime. | Only toast, yesterday.
  sick-contacts: Nobody else is ill. | No one.
  fluid-intake: Sips of water. | Not much.
  medical-history: Nothing. No liver problems or anything. | I've no conditions.
  mental-health-history: I've never seen anyone about how I feel. | No. I never asked for help.
  surgery: No operations. | None.
  medication: Nothing prescribed. I did take a lot of paracetamol at nine last night, about sixteen grams. | Nothing regular. Just all that paracetamol at nine last night.
  supplements: I took about sixteen grams of paracetamol at nine last night. All at once, and not for pain. | Paracetamol, at nine last night. Too many.
  anti-inflammatories: No ibuprofen or aspirin. | Not those.
  blood-thinners: No aspirin or blood thinners. | None.
  allergies: No allergies. | None.
  family-history: Nothing in the family that I know of. | They're all fine.
  alcohol: Two beers last night. I don't normally drink much. | Only two beers.
  smoking: I don't smoke. | No.
  recreational-drugs: No street drugs. | I don't use them.
  occupation: I'm an engineering student. For now. | At uni.
  living-situation: I share a house with one mate. | With my housemate.
  support: My housemate, I suppose. My sister would come if I rang. I've been shutting them out. | My sister and my housemate.
  diet: Toast and noodles, lately. | Not much.
  sexual-history: Just my ex. | One partner, until recently.
  travel: I've not been abroad. | No travel.
  immunisation: I've had the usual jabs. | All of them.
  driving: I don't drive. | No car.
  tablets-taken: I took about sixteen grams of paracetamol at nine last night. All at once, and none since. | Paracetamol, about sixteen grams, all in one go at nine last night.
  taken-with: No other tablets. Only the paracetamol at nine last night, a lot of it. | Just the paracetamol.
  reason: I took all that paracetamol at nine last night because I wanted to die. I'm not sure now. | I wanted to die, then. Now I don't know.
  planning: I hadn't planned anything, and I didn't write a note. | No plan, and no note.
  last-night: It was a bad night. I did something stupid. You can ask me straight. | A bad night. I'll tell you, if you ask me straight.
  medication-changes: Nothing's been prescribed. But I took a lot of paracetamol at nine last night. | Only all that paracetamol, at nine last night.
findings:
  ingestion:
    label: Took a large amount of paracetamol 20 hours ago
    weight: 3
    topics: [self-harm, medication, supplements, tablets-taken, taken-with, reason, medication-changes]
    tells: [paracetamol]
    why: More than eight hours have passed, so the antidote must start before any result is back.
    question: Have you taken any tablets or medicines?
    nudge: Ask plainly what he has taken, prescribed or bought.
    direction: Unexplained vomiting in a young adult needs a full account of what has gone in.
  intent:
    label: Intended to end his life, and is now ambivalent
    weight: 3
    topics: [self-harm, reason]
    tells: [wanted to die]
    why: He needs a safe place and a psychosocial assessment as well as an antidote.
    question: Have you had any thoughts of harming yourself?
    nudge: In private, ask directly about his safety.
    direction: People often answer a kind, direct question that they could never raise themselves.
  mood:
    label: Weeks of hopelessness
    weight: 2
    topics: [mood]
    tells: [hopeless]
    why: An untreated depression lies behind the act, and hopelessness predicts repetition.
    question: How has your mood been?
    nudge: He seems withdrawn. Ask how he has been in himself.
    direction: His manner may be part of the presentation.
  losses:
    label: Recent break-up and failed exams
    weight: 1
    topics: [stress]
    tells: [resits]
    why: These are the problems that his care plan must address.
    question: Has anything stressful happened recently?
    nudge: Ask what has been happening in his life.
    direction: Context can explain what the symptoms do not.
  liver-pain:
    label: New right upper quadrant pain
    weight: 2
    topics: [abdominal-pain]
    tells: [right ribs]
    why: Pain over the liver at this stage signals injury.
    question: Do you have any tummy pain?
    nudge: Ask about abdominal pain, and where.
    direction: Its site may name the organ at risk.
  no-diarrhoea:
    label: No diarrhoea
    weight: 1
    topics: [diarrhoea, bowel-habit]
    tells: [no diarrhoea]
    why: It undermines the story of food poisoning.
    question: Have you had any diarrhoea?
    nudge: Check his bowels.
    direction: Test the explanation that he gave at triage.
  alcohol:
    label: Little alcohol
    weight: 1
    topics: [alcohol]
    tells: [two beers]
    why: Alcohol does not explain the vomiting or the liver tests.
    question: How much alcohol have you had?
    nudge: Ask about drink, last night and usually.
    direction: It is the obvious rival at his age.
examination:
  general: {finding: "Pale and withdrawn. No jaundice, flap, bruising or sweating. Pupils normal."}
  abdominal:
    finding: Tender in the right upper quadrant, with a smooth, tender liver edge. No guarding. Murphy's sign negative.
    required: Liver tenderness is an early sign of injury.
    nudge: Palpate all four quadrants.
  mental-state:
    finding: Poor eye contact and quiet speech. Low mood, with shame and hopelessness. He is unsure about living but has no present plan and agrees to stay. No psychosis. He can understand and weigh information about treatment.
    required: It establishes his present safety and his capacity.
    nudge: Assess his state of mind as carefully as his body.
  cognition:
    finding: Alert, GCS 15 and fully oriented. Attention intact. No asterixis.
    required: Any encephalopathy would mean an immediate call to a liver unit.
    nudge: Record his alertness and orientation.
  hydration: {finding: Slightly dry lips. Warm hands and normal capillary refill.}
values: {paracetamol: 38, alt: 486, bilirubin: 27, inr: 1.4, creatinine: 92, lactate: 1.9, glucose: 4.6, potassium: 3.5}
tests:
  paracetamol-level:
    essential: At 20 hours this level is well above the treatment line.
    nudge: One common drug causes only vomiting at first, and has a blood level that you can measure.
  lft:
    essential: A raised ALT shows that injury has begun.
    nudge: Check his liver enzymes.
  coagulation:
    essential: The INR is the best guide to prognosis.
    nudge: Clotting shows how well the liver is working.
  urea-electrolytes:
    essential: Kidney injury can occur, and is a criterion for referral.
    nudge: Get a baseline creatinine.
  vbg:
    essential: Acidosis, lactate and glucose identify the patient who is failing.
    alternatives: [abg]
    nudge: A blood gas gives pH, lactate and glucose quickly.
  phq-9: {reasonable: It describes mood but must not be used to predict risk., report: PHQ-9 score 20.}
  ct-abdomen-pelvis: {inappropriate: The history explains the pain and a scan delays the antidote.}
  upper-gi-endoscopy: {inappropriate: He has not bled.}
reasonableTests: [salicylate-level, ethanol-level, amylase, lipase, capillary-ketones, hepatitis-serology, ast, ammonia, ultrasound-abdomen, urine-drug-screen, creatine-kinase, group-and-save, anion-gap, ggt, split-bilirubin, gad-7, alcohol-audit, fibrinogen, ebv-test]
diagnosis:
  title: Paracetamol overdose
  code: T39.1
  synonyms: [paracetamol poisoning, paracetamol toxicity, acetaminophen overdose, acetaminophen toxicity, paracetamol OD, paracetamol hepatotoxicity, paracetamol-induced liver injury]
  giveaways: [overdose, paracetamol, acetylcysteine]
  for:
    finding.ingestion: A large ingestion 20 hours ago
    finding.liver-pain: Pain over the liver
    test.paracetamol-level: Level above the treatment line
    test.lft: Rising ALT
rivals:
  - title: Gastroenteritis
    for: {briefing: Blames something he ate}
    against: {finding.no-diarrhoea: No diarrhoea, test.lft: ALT of 486}
  - title: Acute viral hepatitis
    for: {finding.liver-pain: Tender liver and vomiting}
    against: {answer.fever: No prodrome, finding.ingestion: A clear toxic cause}
  - title: Acute pancreatitis
    for: {finding.liver-pain: Upper abdominal pain}
    against: {finding.alcohol: Little alcohol, test.lipase: Normal lipase}
management:
  actions:
    antidote: {label: Start acetylcysteine now, weight: 3, wordings: [acetylcysteine, NAC, N-acetylcysteine, Parvolex, SNAP regimen]}
    psychiatry: {label: Arrange a psychosocial assessment by liaison psychiatry, weight: 3, wordings: [psychiatry, mental health team, psychosocial assessment, psych review, crisis team, mental health assessment]}
    repeat: {label: "Repeat INR, ALT and creatinine to decide when to stop", weight: 2, wordings: [repeat INR, repeat LFTs, monitor INR, repeat bloods, serial LFTs]}
    liver: {label: Take poisons advice and call a liver unit if he worsens, weight: 2, wordings: [liver unit, hepatology, King's College criteria, TOXBASE, transplant centre, poisons service]}
    safe: {label: Keep him safe and agree a safety plan, weight: 2, wordings: [safety plan, one to one, close observation, suicide risk, safe environment]}
    supportive: {label: Give an antiemetic and fluids, weight: 1, wordings: [antiemetic, ondansetron, IV fluids, cyclizine]}
  harmful:
    discharge: {label: Sending him home, penalty: 3, why: He may develop liver failure and remains at risk of suicide., wordings: [send home, discharge home, discharge with antiemetics]}
    lavage: {label: Trying to empty his stomach, penalty: 1, why: The drug was absorbed long ago and he is vomiting., wordings: [gastric lavage, stomach pump, induce vomiting]}
  modelPlan: Admit and start acetylcysteine now, without waiting for the level. Antiemetic and IV fluids, watching his glucose. Repeat INR, ALT, creatinine and gas before the infusion ends, and continue it while they worsen. Follow TOXBASE and call the liver unit for a rising INR, acidosis, kidney injury or confusion. Close observation in a safe place. Liaison psychiatry to see him now for a psychosocial assessment and safety plan.
hints:
  thinking:
    - {needs: [], leadsTo: finding.mood, text: "He is more withdrawn than a stomach upset explains. Ask about him, as well as the vomiting."}
    - {needs: [finding.mood], leadsTo: finding.intent, text: Someone who feels like that and falls ill overnight needs one direct question.}
    - {needs: [finding.liver-pain], leadsTo: test.lft, text: Pain there on the day after vomiting began suggests that an organ is being injured. Measure it.}
    - {needs: [finding.ingestion], leadsTo: test.coagulation, text: Count the hours. Treatment should not wait for results but one of them will tell you his outlook.}
  historyDone: You know what, when, how much and why. He has two emergencies, and the first has an antidote.
  examinationDone: A tender liver with a clear head means injury without failure, so far. Weigh his mental state equally.
  investigationsDone: Read the level against the hours that have passed. The enzymes and clotting show that harm has begun.
teaching: Paracetamol poisoning causes only nausea on the first day, and patients may not disclose it unless asked kindly and directly. Beyond eight hours, start acetylcysteine before the level is back. Follow the INR, creatinine and pH rather than the ALT for prognosis. Everyone who has harmed themselves needs a psychosocial assessment, which need not wait for medical treatment to end.

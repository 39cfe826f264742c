format: 1
id: gareth-abubakar
title: Chest pains that keep coming back
specialty: Primary care
difficulty: 1
presentation: chest-pain
hintPool: 3

patient: {name: Gareth Abubakar, age: 44, sex: male, manner: chatty}
setting: GP surgery, 17:20
briefing: A routine appointment, booked by his wife. He is cheerful, has no pain at present and was last seen three years ago.
vitals: {heartRate: 74, bloodPressure: 130/82, respiratoryRate: 14, oxygenSaturation: 98, temperature: 36.6}

symptoms:
  chest-pain:
    answer: Yes, I keep getting these pains in my chest. Not right now, typically! | Chest pains, on and off, yes.
    onset: Three months or so. It was about when I got promoted. | It's been around three months.
    onset-speed: It sneaked up on me. Once a week at first, you know how it is. | Gradually, over weeks.
    trigger: Nothing dramatic. I changed jobs and my routine went out of the window. | Only the new job.
    site: Dead centre, behind the breastbone. Right where my tie sits. | Behind the breastbone.
    radiation: It creeps up towards my throat. Never the arms or jaw. | Upwards, to the throat.
    character: Burning. Like I've swallowed a hot coal. | It's a burning feeling.
    severity: Four out of ten, five on a bad night. | About four or five.
    timing: Four or five days a week, mostly evenings, for up to an hour. | Most evenings, for an hour or so.
    progression: It's more often than it was, though no fiercer. | A bit more frequent.
    aggravating: A big dinner does it, curry especially. And then lying down on top of it. | A big dinner, and lying down.
    meal-related: Oh, definitely. Half an hour after a big dinner, regular as clockwork. | It follows a big dinner.
    positional: Lying down sets it off, and so does bending to do my laces. | It's worse lying down or bending.
    exertional: Funnily enough, no. I referee under-elevens for an hour and never feel it. | I can referee a whole match without it.
    pleuritic: Breathing doesn't affect it at all. | Deep breaths are fine.
    relieving: A swig of my wife's Gaviscon shifts it in minutes. | Gaviscon does the trick.
    treatments-tried: I've been pinching my wife's Gaviscon. Works a treat for an hour or two. | Only Gaviscon, which helps.
    previous-episodes: The odd twinge at Christmas, like anyone. Nothing like this run. | Only once in a blue moon.
  heartburn:
    answer: Now you say it, I do get a sour taste coming up into my mouth, with burning behind it. | Yes, burning and a sour taste.
    onset: The same three months. | Since the pains began.
    timing: Most evenings and some nights. | Most days.
    aggravating: A big dinner, and lying down after. | Lying down after a big dinner.
    relieving: Gaviscon settles it. | A dose of Gaviscon.
  smell-taste:
    answer: I get a horrible sour taste coming up at night. My nose works fine. | Just that sour taste.
    onset: A couple of months now. | Two or three months.
  cough:
    answer: I've a little dry cough at night. Drives my wife up the wall. | A dry tickle at night.
    onset: Six weeks, maybe. | A month or two.
    timing: Only in bed, really. | At night.
  weight-change:
    answer: I've put on a stone this year, I'm ashamed to say. Certainly not lost any. | Up a stone.
    onset: Mostly since the desk job. | Over the past year.
  sleep:
    answer: The pain wakes me a couple of nights a week. | I'm woken now and then.
    onset: The past couple of months. | About two months.

answers:
  complaint: It's these chest pains, doctor. They keep coming back, and my wife said either I book or she does. So she did. | I keep getting pains in my chest, and I've been sent by the management at home.
  tell-more: I'm fine for most of the day and then there it is again. I'm not one for doctors, no offence. | It comes and goes. It's become a real nuisance.
  ideas: Could be stress, could be the ticker. You're the expert! | Stress, or my heart.
  concerns: A lad I was at school with had a heart attack in the spring. That's been on my mind. | My heart, to be honest.
  expectations: I'd love to hear it's not my heart, and get something to stop it. | Reassurance and a cure, ideally.
  impact: I'm grumpy in the evenings and yawning in meetings. | It spoils my evenings.
  swallowing: Nothing sticks, and it doesn't hurt to swallow. More's the pity for my waistline. | Nothing sticks at all.
  appetite: My appetite's excellent. That's half the trouble. | Never better.
  nausea-vomiting: I've not been sick or felt it. | No vomiting.
  haematemesis: I've never brought up blood. | No blood, no.
  blood-in-stool: No blood, and nothing black. I do look. | All a normal colour.
  abdominal-pain: My belly's fine. It's all higher up. | No tummy pain.
  breathlessness: I don't get short of breath with it. | Breathing's fine.
  sweating: I don't go sweaty with it. | No sweats.
  palpitations: No palpitations. | The ticker feels steady.
  sputum: I don't cough anything up. | It's dry.
  wheeze: I'm not wheezy. | No wheeze.
  voice-change: My voice is fine, as you can tell. | No hoarseness.
  exercise-tolerance: I can referee for an hour, running about, without a twinge. | I referee a full match, no bother.
  stress: The new job's busy. Targets, you know. But I enjoy it. | A bit of work stress.
  medical-history: Nothing at all. I had a verruca once. | No conditions.
  surgery: I've never had an operation. | No operations.
  medication: I'm not on anything from the doctor. | No prescriptions.
  supplements: Only Gaviscon, which eases it nicely. No vitamins or anything. | Just the Gaviscon.
  anti-inflammatories: I don't take ibuprofen or aspirin. | None of those.
  blood-thinners: I'm on no blood thinners. | No aspirin or anything.
  allergies: No allergies. | None at all.
  family-history: Mum and Dad are both going strong at seventy-odd. No heart trouble, and no cancer of the gullet or stomach. | Nothing in the family.
  smoking: I've never smoked. | Not even one.
  alcohol: I have two glasses of red most nights. Twenty-five units a week, my wife reckons. | A couple of glasses of wine a night.
  recreational-drugs: No drugs, never. | Not my scene.
  caffeine: I get through six coffees a day. There's a machine by my desk. | About six coffees.
  diet: I skip lunch, then eat at ten at night, often a takeaway, and go straight up to bed. | Mostly takeaways, at ten at night.
  recent-food: I had a lamb madras at ten at night, as usual. Just a biscuit today. | Curry, at ten at night.
  exercise: I referee my son's football on Saturdays, and it never brings the pain on. | I referee once a week.
  occupation: I'm regional manager for a carpet firm. All desk and motorway now. | I manage carpet shops.
  living-situation: I live with my wife and our two boys. | Wife and two lads.
  support: My wife keeps me in order. | Plenty of family about.
  travel: Only Tenby this year. | Not been abroad.
  immunisation: I've had all my jabs. | Up to date.
  sexual-history: Happily married sixteen years. | Just my wife.
  driving: I drive a lot for work. | Yes, every day.
  fatigue: I'm a bit tired after a broken night, nothing worse. | Only yawning after a bad night.

findings:
  burning:
    label: Burning pain
    weight: 2
    topics: [chest-pain.character, heartburn]
    tells: [burning]
    why: A rising burn is typical of acid in the oesophagus, though it does not by itself exclude the heart.
    question: What does the pain feel like?
    nudge: Ask him to put the sensation into words.
    direction: The quality of the pain is the first fork in the road.
  meals:
    label: Follows large meals
    weight: 2
    topics: [chest-pain.meal-related, chest-pain.aggravating, heartburn.aggravating]
    tells: [big dinner]
    why: A full stomach relaxes and overcomes the lower sphincter.
    question: Is the pain related to eating?
    nudge: Ask whether food has any bearing on it.
    direction: The heart is not the only organ behind the breastbone.
  posture:
    label: Worse lying down
    weight: 2
    topics: [chest-pain.positional, chest-pain.aggravating, heartburn.aggravating]
    tells: [lying down]
    why: Without gravity, acid runs up the oesophagus.
    question: Does your position affect the pain?
    nudge: Explore the effect of posture.
    direction: If gravity matters, something may be moving.
  regurgitation:
    label: Sour regurgitation
    weight: 2
    topics: [heartburn, smell-taste]
    tells: [sour taste]
    why: Regurgitation is the most specific symptom.
    question: Do you get any indigestion?
    nudge: Ask about indigestion.
    direction: A digestive symptom may go with the pain without his linking them.
  antacid:
    label: Relieved by an alginate
    weight: 1
    topics: [chest-pain.relieving, chest-pain.treatments-tried, heartburn.relieving, supplements]
    tells: [Gaviscon]
    why: Quick, repeated relief supports an acid cause.
    question: Have you tried anything for the pain?
    nudge: Find out what he has tried for it.
    direction: His own experiments are a trial of treatment.
  not-exertional:
    label: Never comes with exercise
    weight: 2
    topics: [chest-pain.exertional, exercise-tolerance, exercise]
    tells: [referee]
    why: An hour's running without pain makes angina very unlikely.
    question: Does the pain come on when you exercise?
    nudge: Check what happens when he exerts himself.
    direction: You cannot reassure him about his heart without asking this.
  no-dysphagia:
    label: No difficulty swallowing
    weight: 2
    topics: [swallowing]
    tells: [nothing sticks]
    why: Dysphagia at any age needs urgent endoscopy.
    question: Do you have any trouble swallowing?
    nudge: Screen for alarm symptoms, starting with how food goes down.
    direction: One symptom here would mean an urgent referral.
  late-meals:
    label: Eats late at night
    weight: 1
    topics: [diet, recent-food]
    tells: [ten at night]
    why: Late meals are a cause that he can change.
    question: What is your usual diet like?
    nudge: Ask what and when he eats.
    direction: His routine may hold both the cause and the cure.

examination:
  general: {finding: "Well, with central obesity. BMI 31. No pallor or jaundice."}
  cardiovascular:
    finding: Pulse 74, regular. Heart sounds normal, with no murmur or rub. The chest wall is not tender.
    required: Any chest pain deserves a cardiac examination, and it is his main worry.
    nudge: Examine his heart, as he is hoping you will.
  abdominal:
    finding: Obese, soft and not tender. No epigastric mass. Murphy's sign negative.
    required: An epigastric mass or biliary tenderness would change the plan.
    nudge: Feel the upper abdomen.

tests:
  ecg:
    reasonable: It is a simple check in recurrent chest pain, though this story does not need one.
  upper-gi-endoscopy:
    inappropriate: At 44, with no alarm symptom, a trial of treatment comes first.
    report: Two short erosions just above the junction with the stomach. A small sliding hiatus hernia.
  oesophageal-ph:
    inappropriate: It is kept for symptoms that resist treatment, or before surgery.
    report: Acid exposure 9% of the time, mostly supine and matching his symptoms. Normal motility.
  barium-swallow:
    inappropriate: He swallows normally, and it would not change treatment.
    report: A small sliding hiatus hernia. Contrast returns into the oesophagus when he lies flat. No stricture.
reasonableTests: [h-pylori-test, lipids, chest-xray, ferritin, alcohol-audit, peak-flow, troponin, ultrasound-abdomen]

diagnosis:
  title: Gastro-oesophageal reflux disease
  code: K21
  synonyms: [GORD, GERD, reflux, acid reflux, gastro-oesophageal reflux, reflux oesophagitis, reflux disease]
  giveaways: [oesophagitis, hiatus hernia]
  for:
    finding.burning: Retrosternal burning
    finding.meals: After large meals
    finding.posture: Worse lying down
    finding.regurgitation: Sour regurgitation

rivals:
  - title: Stable angina
    for: {answer.chest-pain.site: Recurrent central pain}
    against: {finding.not-exertional: Never with exercise}
  - title: Oesophageal cancer
    for: {finding.burning: New oesophageal symptoms}
    against: {finding.no-dysphagia: Swallows normally, answer.weight-change: Gaining weight}
  - title: Peptic ulcer disease
    for: {finding.antacid: Eased by an alginate}
    against: {answer.abdominal-pain: No epigastric pain, answer.anti-inflammatories: No NSAIDs}

management:
  actions:
    ppi:
      label: Give a full-dose proton pump inhibitor for four to eight weeks
      weight: 3
      wordings: [PPI, omeprazole, lansoprazole, esomeprazole, proton pump inhibitor, acid suppression]
    meals:
      label: Advise smaller, earlier meals and raising the head of the bed
      weight: 2
      wordings: [smaller meals, avoid late meals, eat earlier, raise bed head, dietary advice, avoid trigger foods, lifestyle advice]
    weight:
      label: Support weight loss
      weight: 2
      wordings: [lose weight, weight reduction, weight management, weight loss advice, encourage weight loss]
    drinks:
      label: Cut down alcohol and coffee
      weight: 1
      wordings: [reduce alcohol, reduce caffeine, less coffee, cut down alcohol, avoid alcohol]
    alginate:
      label: Continue an alginate as needed
      weight: 1
      wordings: [Gaviscon, alginate, antacid, Peptac]
    review:
      label: Review the response, and explain the alarm symptoms
      weight: 1
      wordings: [follow-up, safety-net, red flags, alarm symptoms, return if dysphagia]
  harmful:
    nsaid:
      label: Giving an NSAID for the pain
      penalty: 2
      why: It would worsen the symptoms and risk an ulcer.
      wordings: [ibuprofen, naproxen, NSAID, diclofenac]
  modelPlan: Explain why this is not his heart. Omeprazole 20 mg daily for four to eight weeks, with Gaviscon as needed. Smaller meals, at least three hours before bed. Help him to lose weight, and reduce alcohol and coffee. Follow-up in six weeks, testing for H. pylori if symptoms persist. Explain the alarm symptoms, and to seek help for pain on exertion.

hints:
  thinking:
    - {needs: [], leadsTo: finding.not-exertional, text: "Deal with the dangerous cause first. Learn how the pain behaves when his heart is working hard."}
    - {needs: [finding.not-exertional], leadsTo: finding.meals, text: "Effort does not provoke it, so look for another part of his daily routine that does."}
    - {needs: [finding.meals], leadsTo: finding.no-dysphagia, text: "The link with food points to the gullet or stomach. Before treating on the story alone, look for alarm symptoms."}
  historyDone: Food and gravity bring it on, effort does not, and something reaches his mouth. Think what is going the wrong way.
  examinationDone: A normal heart and a soft abdomen are what you would expect. Here the history carries the diagnosis.
  investigationsDone: The history decides this one. Unless it holds an alarm symptom or points to the heart, no test is needed before a trial of treatment.

teaching: Burning pain after meals and on lying down, with regurgitation and no link to effort, is reflux and needs no endoscopy. Dysphagia at any age, or weight loss at 55 or over, changes that. Give a PPI for four to eight weeks, then step down, and deal with weight, late meals and alcohol.

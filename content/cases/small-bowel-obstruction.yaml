format: 1
id: bernadette-osei
title: Tummy pain and being sick
specialty: Surgery
difficulty: 2
presentation: abdominal-pain
hintPool: 4

patient: {name: Bernadette Osei, age: 66, sex: female, manner: stoical}
setting: Surgical assessment unit, 19:20
briefing: Her son brought her in with abdominal pain and vomiting, which she had been treating as a bug. She is sitting upright, and says that others must need the bed more.
vitals: {heartRate: 104, bloodPressure: 116/72, respiratoryRate: 18, oxygenSaturation: 96, temperature: 37.1}

topics:
  hernia:
    name: Hernias
    examples: [Have you ever had a hernia?, Do you have any hernias?, Any swelling in your groin?]

symptoms:
  abdominal-pain:
    answer: I have some pain in my stomach. I've managed so far. | My stomach is paining me, yes.
    onset: It began two days ago, in the evening. | Two days now.
    onset-speed: It came on over an hour or two. | Fairly gradually.
    trigger: Nothing that I know of. I had eaten my supper as usual. | I did nothing different.
    site: In the middle, all around the navel. | Around the navel.
    radiation: It stays in the middle. | It doesn't go anywhere.
    character: It grips and lets go, in waves, rather like labour. | Cramping waves.
    severity: Seven when it grips, I suppose. One doesn't like to complain. | Seven at its worst.
    timing: It comes in waves, every five or ten minutes. In between it nearly goes. | Waves, several minutes apart.
    progression: It's somewhat stronger than yesterday, but it hasn't become constant. | A little worse.
    aggravating: Eating or drinking anything. Moving makes no difference. | Taking anything by mouth.
    relieving: It eases for a while after I vomit. | Vomiting relieves it a little.
    meal-related: Even tea brings it on within minutes. | Food and drink make it worse.
    positional: No position is better than another. | Position doesn't matter.
    pleuritic: Breathing in doesn't hurt it. | No change with a breath.
    treatments-tried: Ginger tea, and two senna last night. The senna made it worse. | Ginger tea and senna.
    previous-episodes: I had a few hours of gripes last year, which passed. Nothing like this. | Only a mild bout last year.
  nausea-vomiting:
    answer: I've vomited six or seven times since yesterday, a bowlful each time. | A bowlful, six or seven times.
    onset: Yesterday morning, after a night of the pain. | Since yesterday morning.
    character: It's dark green and bitter. | Green fluid.
    progression: There's more of it each time. | It's increasing.
  vomit-content:
    answer: What I bring up is dark green and very bitter. | It's green.
    onset: Since yesterday afternoon. At first it was food. | From yesterday.
  bloating:
    answer: My stomach has swollen like a drum. I couldn't fasten my skirt. | It's tight as a drum.
    onset: Since yesterday. | A day and a half.
    progression: It's bigger today. | Still growing.
  constipation:
    answer: I haven't opened my bowels for two days, and I've passed no wind since yesterday. | Nothing for two days, and no wind.
    onset: I last went two mornings ago. | Two days.
    previous-episodes: I'm normally regular, every morning. | It's not like me.
  bowel-habit:
    answer: My bowels haven't moved for two days, and there's been no wind since yesterday. Until then I went every morning. | No motion and no wind. I was regular before.
    onset: Two days ago. | Only these two days.
  thirst:
    answer: I am very thirsty. | My mouth is dry.
    onset: Since yesterday. | A day or so.
  urine-flow:
    answer: I've passed water only once today, and very little. | Very little water today.
    onset: Since last night. | Just today.
  urine-appearance:
    answer: My water is dark and strong. | It's concentrated.
    onset: Today. | Since this morning.
  appetite:
    answer: I have no wish to eat. | No appetite.
    onset: For two days. | Since it began.
  fatigue:
    answer: I'm rather drained. | A bit tired.
    onset: Since yesterday. | A day or two.
  dizziness:
    answer: I'm a little light-headed when I rise. | Only on getting up.
    onset: Since this afternoon. | Today.

answers:
  complaint: I have a pain in my stomach and I've been sick. My son insisted that I come. | Stomach pain and sickness. I expect it's a bug.
  tell-more: I thought rest would settle it. It's taking longer than I expected. | It just isn't passing as it should.
  ideas: I took it for a stomach bug. | A bug, I assumed.
  concerns: I mind my grandchildren on weekdays. I don't know who else will. | Letting my family down.
  expectations: Something to settle my stomach, and then home. | Some medicine for the sickness.
  impact: I've been in bed, which I never am. | I've done nothing for two days.
  haematemesis: No, I've seen no blood in the vomit. | No blood.
  diarrhoea: No, I've had no diarrhoea at all. | Quite the opposite.
  blood-in-stool: No, there has never been blood in my motions. | No blood, and nothing black.
  weight-change: I've lost no weight. I've been the same size for years. | I've lost no weight.
  lumps: I've found no bulge in my groin or anywhere else. | No bulge or lump.
  fever: No, I've had no fever. | No temperature.
  urinary: I'm passing less water, but it doesn't burn. | Less than usual, that's all.
  chest-pain: No, my chest is fine. | No chest pain.
  palpitations: No, my heart is steady. | No palpitations.
  jaundice: No, my eyes haven't been yellow. | No jaundice.
  sleep: The pain has kept me awake for two nights. | Very little sleep.
  fluid-intake: I sip water, but it comes back. | Nothing stays down.
  recent-food: I last ate two days ago, rice and stew. The family had the same and are well. | Supper, two nights ago.
  sick-contacts: Nobody else in the family is ill. | They're all well.
  medical-history: I have high blood pressure. Otherwise I keep well. | Only blood pressure.
  blood-pressure: My pressure is high, but a tablet controls it. It's usually 135 over 80. | It's controlled.
  surgery: I had a hysterectomy for fibroids at forty-six, through a long cut. It became infected and they had to go back in. | An open hysterectomy, twenty years ago.
  admissions: I spent three weeks in hospital after my hysterectomy, twenty years ago. | Only for the hysterectomy.
  cancer-history: No, I've never had cancer. | Never.
  previous-care: I've seen nobody about this. My bowel screening kit last year was clear. | No one. My screening was normal.
  medication: I take ramipril, five milligrams. No strong painkillers. | Only ramipril.
  adherence: I took my tablet this morning, but I doubt that it stayed down. | I never miss it, as a rule.
  supplements: I took two senna last night. Nothing else. | Only the senna.
  allergies: I have no allergies. | None.
  family-history: My mother had diabetes. There's no bowel trouble or cancer in the family. | Only my mother's diabetes.
  smoking: I have never smoked. | Never.
  alcohol: I don't take alcohol. | None at all.
  recreational-drugs: No, I've never used drugs. | Never.
  diet: I cook from scratch, with plenty of vegetables. | Good home cooking.
  occupation: I'm retired from the post office counter. | I worked for the post office.
  living-situation: I live with my husband. Our son is in the next street. | With my husband.
  support: I need no help. I'm the one who gives it. | I'm independent.
  obstetric-history: I had two children, both born normally. | Two normal births.
  travel: I haven't been abroad for two years. | No recent travel.
  immunisation: I've had my vaccinations. | All up to date.
  sexual-history: Only my husband, for forty years. | Just my husband.
  driving: I don't drive. I have my bus pass. | I never learned.
  hernia: I have never had a hernia, and there's no bulge in my groin. | No hernia, and no bulge.

findings:
  colic:
    label: Colicky pain
    weight: 2
    topics: [abdominal-pain.character, abdominal-pain.timing]
    tells: [waves]
    why: Colic is peristalsis against a blockage. A change to constant pain would warn of strangulation.
    question: What does the pain feel like?
    nudge: Ask her to describe the pain and its rhythm.
    direction: Hollow organs and inflamed ones hurt in different ways.
  bilious:
    label: Bilious vomit
    weight: 2
    topics: [vomit-content, nausea-vomiting.character]
    tells: [green]
    why: Early, copious green vomit places the blockage in the small bowel.
    question: What does the vomit look like?
    nudge: Ask about the appearance of what she brings up.
    direction: Its colour shows how far down it has come from.
  absolute:
    label: No stool or flatus
    weight: 3
    topics: [bowel-habit, constipation]
    tells: [no wind]
    why: Absolute constipation suggests complete obstruction, and does not fit gastroenteritis.
    question: When did you last open your bowels?
    nudge: She thinks it is a bug. Ask what has been happening at the other end.
    direction: A stomach bug and its surgical mimics differ most here.
  distension:
    label: Abdominal distension
    weight: 2
    topics: [bloating]
    tells: [drum]
    why: Gas and fluid collect above the blockage.
    question: Has your tummy been bloated?
    nudge: Ask whether her abdomen has changed in size.
    direction: Her own sense of her shape may be better than your first look.
  laparotomy:
    label: A hysterectomy twenty years ago
    weight: 3
    topics: [surgery, admissions]
    tells: [hysterectomy]
    why: Adhesions are the commonest cause, even decades later.
    question: Have you had any operations?
    nudge: Take a surgical history, however far back it goes.
    direction: Old events in the abdomen can have late effects.
  no-hernia:
    label: No groin lump
    weight: 1
    topics: [lumps, hernia]
    tells: [bulge]
    why: A trapped hernia is the next commonest cause and needs urgent surgery.
    question: Have you noticed any lumps?
    nudge: Ask whether she has found any lump.
    direction: One cause can be seen from the outside.
  steady-weight:
    label: No weight loss
    weight: 1
    topics: [weight-change]
    tells: [lost no weight]
    why: Steady weight and previously regular bowels make a tumour less likely.
    question: Have you lost any weight?
    nudge: Check for a change in her weight before this began.
    direction: At her age, look for signs of a slower illness behind the sudden one.
  dry:
    label: Passing little urine
    weight: 1
    topics: [urine-flow, urinary]
    tells: [passed water only, less water]
    why: Litres are lost into the bowel, and her ramipril adds to the risk of kidney injury.
    question: How are your waterworks?
    nudge: Ask about her waterworks today.
    direction: It is a bedside measure of how depleted she is.

examination:
  abdominal:
    finding: Distended and tympanic, with an old lower midline scar. Mild central tenderness without guarding or rebound. High-pitched, tinkling bowel sounds. No hernia in either groin or in the scar.
    required: It shows the scar, excludes a hernia and looks for peritonism.
    nudge: Expose her abdomen down to the groins, then look, feel and listen.
  hydration:
    finding: Dry tongue and reduced skin turgor. Capillary refill 3 seconds.
    required: She needs fluid replaced before any scan or operation.
    nudge: Assess how much fluid she has lost.
  rectal:
    finding: With a chaperone. The rectum is empty. No mass or blood.
    required: It excludes impaction and a low tumour.
    nudge: Complete the abdominal examination with a rectal one.
  general:
    finding: Tired, with sunken eyes. She falls silent and grips the rail every few minutes. No pallor or jaundice.
  cardiovascular:
    finding: Pulse 104 and regular. JVP not visible. Heart sounds normal.
  pelvic:
    finding: With a chaperone. A healed vaginal vault with no cervix or uterus. No mass.

values: {sodium: 134, potassium: 3.2, urea: 13.2, creatinine: 124, white-cells: 10.8, haemoglobin: 152, crp: 14, lactate: 1.6, bicarbonate: 31, pco2: 5.9, amylase: 112, lipase: 58}

tests:
  ct-abdomen-pelvis:
    essential: It shows the level and cause, and whether the bowel is strangulated.
    nudge: Choose the imaging that shows where the trouble is and why.
    report: Fluid-filled jejunum and ileum dilated to 4 cm, with one abrupt change of calibre in the pelvis and collapsed bowel beyond. No mass, hernia or closed loop. The wall enhances normally. No free gas. The uterus is absent.
  urea-electrolytes:
    essential: Vomiting causes hypokalaemia and kidney injury.
    nudge: Two days of vomiting will have affected her salts and kidneys.
  lactate:
    essential: A rise would suggest ischaemic bowel.
    alternatives: [vbg, abg]
    nudge: Check a quick marker of poorly perfused tissue.
  fbc:
    essential: A rising white count is another warning of strangulation.
    nudge: Get a baseline blood count.
  abdominal-xray:
    reasonable: It can show dilated loops, but seldom the cause.
    report: Several dilated central loops, with folds that cross their whole width. No gas in the colon or rectum.
    picture: {obstruction: small-bowel}
  ultrasound-abdomen:
    reasonable: It can show distended loops, though CT is better.
    report: Dilated, fluid-filled loops with to-and-fro peristalsis. Normal gallbladder.
    picture: none
  ultrasound-pelvis:
    inappropriate: It would not explain her symptoms.
    report: The uterus is absent. Distended loops of bowel fill the pelvis.
    picture: none
  ct-mesenteric-angiogram:
    reasonable: It answers the same question if ischaemia is feared.
    report: Patent vessels and normally enhancing bowel. Dilated small bowel ends abruptly in the pelvis.
  laparoscopy:
    reasonable: It may be needed if she does not settle.
    report: A single fibrous band crosses the ileum in the pelvis. The bowel above is dilated but pink.
  lying-standing-bp:
    reasonable: It shows volume depletion.
    report: Lying 116/72, standing 94/64.
  colonoscopy:
    inappropriate: The colon is not the problem, and the preparation would be dangerous.
    report: Not performed, because she is distended and vomiting.
  stool-culture:
    inappropriate: She has no diarrhoea.
    report: No sample could be obtained.
reasonableTests: [amylase, lipase, group-and-save, chest-xray, abg, blood-cultures, crossmatch, troponin, urine-culture, bladder-scan, ultrasound-aorta]

diagnosis:
  title: Small bowel obstruction
  code: K56.60
  synonyms: [SBO, adhesional small bowel obstruction, adhesive small bowel obstruction, adhesional obstruction, bowel obstruction, intestinal obstruction, small intestinal obstruction]
  giveaways: [obstruction, obstructed, adhesions]
  for:
    finding.colic: Central colic
    finding.absolute: Absolute constipation
    finding.laparotomy: Previous laparotomy
    test.ct-abdomen-pelvis: Dilated loops with a transition point

rivals:
  - title: Gastroenteritis
    for: {finding.colic: Cramps and vomiting}
    against: {finding.absolute: No stool at all, finding.distension: Distension}
  - title: Colorectal cancer
    for: {finding.absolute: Obstructive symptoms at 66}
    against: {finding.steady-weight: Steady weight, test.ct-abdomen-pelvis: Collapsed colon and no mass}
  - title: Acute mesenteric ischaemia
    for: {answer.abdominal-pain.site: Central pain with little tenderness}
    against: {finding.colic: Pain eases between spasms, test.lactate: Normal lactate}

management:
  actions:
    decompress:
      label: Decompress with a nasogastric tube
      weight: 3
      wordings: [nasogastric tube, NG tube, NGT, Ryles tube, drip and suck, NG decompression]
    fast:
      label: Keep her nil by mouth
      weight: 2
      wordings: [nil by mouth, NBM, NPO, bowel rest]
    fluids:
      label: Replace fluid and potassium
      weight: 2
      wordings: [IV fluids, drip and suck, replace potassium, correct electrolytes, crystalloid, saline]
    operate-if:
      label: Operate for strangulation or failure to settle
      weight: 3
      wordings: [laparotomy, adhesiolysis, surgery if, theatre if, laparoscopy, operate if]
    contrast:
      label: Give a water-soluble contrast challenge
      weight: 1
      wordings: [Gastrografin, water-soluble contrast, contrast challenge, contrast follow-through]
    ramipril:
      label: Withhold the ramipril
      weight: 1
      wordings: [hold ramipril, hold ACE inhibitor, stop nephrotoxics, hold antihypertensives]
    analgesia:
      label: Relieve pain and nausea
      weight: 1
      wordings: [analgesia, morphine, pain relief, cyclizine, ondansetron]
  harmful:
    stimulate:
      label: Giving a prokinetic or stimulant laxative
      penalty: 2
      why: Driving the bowel against a complete blockage worsens colic and risks perforation.
      wordings: [metoclopramide, senna, laxatives, bowel prep]
  modelPlan: Admit and keep nil by mouth. Insert a nasogastric tube to decompress the stomach. Give IV fluids, replace potassium and chart urine output. Hold ramipril. Give morphine and cyclizine. Re-examine often and give a Gastrografin challenge. She needs laparotomy and adhesiolysis at once for signs of strangulation, or if she has not settled within 72 hours.

hints:
  thinking:
    - needs: []
      leadsTo: finding.absolute
      text: Pain with vomiting is only a bug if the rest of the gut agrees. Find out what is getting through.
    - needs: [finding.absolute]
      leadsTo: finding.laparotomy
      text: Nothing is passing. Causes lie inside the tube, in its wall or outside it, and her past may point to one.
    - needs: [finding.absolute, finding.laparotomy]
      leadsTo: test.ct-abdomen-pelvis
      text: You have a mechanism and a likely cause. What you need now is the level, and whether the blood supply is safe.
  historyDone: Put colic, vomiting, swelling and the silent bowels together. Which came early tells you how high the problem is.
  examinationDone: The gut is full of gas and working hard, and the rectum is empty. Note the scar, the clear groins and the lack of guarding.
  investigationsDone: Find where wide bowel becomes narrow. The lactate and white count tell you whether you can afford to wait.

teaching: Colic, vomiting, distension and absolute constipation are the four features of obstruction, and early bilious vomiting places it in the small bowel. Look for a scar and a hernia in every case. CT finds the transition point and any strangulation. Most adhesional obstruction settles with a nasogastric tube and fluids, but constant pain, peritonism, fever or a rising lactate means surgery now.

format: 1
id: anwar-pritchard
title: A sore tummy for three days
specialty: Surgery
difficulty: 2
presentation: abdominal-pain
hintPool: 4

patient: {name: Anwar Pritchard, age: 63, sex: male, manner: calm}
setting: Surgical assessment unit, 11:45
briefing: Referred by his GP with abdominal pain that has not settled. He has brought a book, and lowers himself onto the couch with some care.
vitals: {heartRate: 98, bloodPressure: 134/80, respiratoryRate: 17, oxygenSaturation: 97, temperature: 38.3}

topics:
  air-in-urine:
    name: Air in the urine
    examples: [Any air in your urine?, Do you pass bubbles when you wee?, Is there any debris or stool in your urine?]

symptoms:
  abdominal-pain:
    answer: Yes, my tummy is really quite sore. | I have a sore tummy, yes.
    onset: It began three days ago. | This is the third full day.
    onset-speed: Gradually, over most of a day. | It crept on.
    trigger: Nothing that I can identify. It was an ordinary day at my desk. | There was no obvious cause.
    site: Low on the left, just inside the hip bone. It's been there from the start. | Low on the left.
    radiation: It stays where it is. It doesn't go to my back or my groin. | It doesn't spread.
    character: A steady, deep ache, like a bad bruise. | A steady soreness.
    severity: About six out of ten. | Six, I'd say.
    timing: It's steady, day and night. | A steady pain, with no breaks.
    progression: It has got a little worse each day. | Slowly worse.
    aggravating: Bending, or going over a pothole. | Movement and pressure.
    relieving: Lying quietly helps somewhat. Going to the toilet doesn't. | Keeping still.
    positional: I'm more comfortable on my back, and worse bent over. | Bending is worst.
    meal-related: Eating makes no clear difference. | It isn't tied to meals.
    pleuritic: Breathing is fine, though a sneeze makes me wince. | Only a sneeze jars it.
    treatments-tried: Paracetamol, four times a day. It takes the edge off. | Regular paracetamol.
    previous-episodes: I had a milder bout in the same spot two years ago, which cleared in a few days. | One milder bout, two years back.
  fever:
    answer: I've been feverish for two days, up to thirty-eight and a half. Chilly, but no real shaking. | Feverish, yes.
    onset: Since the day before yesterday. | Two days.
    timing: It's highest in the evening. | Mostly evenings.
  bowel-habit:
    answer: I've tended to constipation for years. Since this began I've had one or two small, loose motions a day, and I'm passing wind. | Years of constipation, but looser these three days.
    onset: The change is only in the last three days. | Three days.
  constipation:
    answer: I've tended to constipation for years, going every third day with some straining. Not this week, oddly. | Years of it, on and off.
    onset: Twenty years or so. | Most of my adult life.
  diarrhoea:
    answer: My motions have been a little looser, once or twice a day. Nothing watery. | Slightly loose, no more.
    onset: For three days. | Since the pain began.
  nausea-vomiting:
    answer: I feel slightly sick, but I haven't vomited. | Mild nausea only.
    onset: Since yesterday. | A day or so.
  appetite:
    answer: I'm rather off my food. | Not very hungry.
    onset: For two days. | A couple of days.
  bloating:
    answer: I'm a little bloated. | Slightly.
    onset: Since this started. | Three days.
  fatigue:
    answer: I feel generally below par. | A bit washed out.
    onset: These three days. | Since it began.
  night-sweats:
    answer: I was rather sweaty last night, but never before that. | Only last night.
    onset: Last night. | Just the one night.

answers:
  complaint: I've had a sore tummy for three days, and my GP thought you should have a look. | It's abdominal pain that isn't going away.
  tell-more: I gave it the weekend to sort itself out, and it declined. | I'd expected it to settle by now.
  ideas: I'd have said my appendix, but I'm no anatomist. | Some sort of infection, perhaps.
  concerns: A colleague ended up with a colostomy bag. I'd like to avoid that. | Needing a bag.
  expectations: A scan, I imagine, and a clear plan. | To know what it is.
  impact: I can't sit at my desk for long. | I've stopped work for now.
  sweating: I've been sweaty only at night, once. | Just last night.
  blood-in-stool: I've seen no blood in my motions, now or before. | I've seen no blood.
  stool-appearance: My motions are brown, with no slime. | A normal colour.
  weight-change: My weight hasn't budged in years, I'm sorry to say. | It hasn't budged.
  urinary: My waterworks are normal. No burning, and no bubbles or bits in it. | Normal, with no bubbles.
  urine-appearance: My urine is clear, with no bubbles or debris. | Clear, and no bubbles.
  dysuria: No, there's no burning when I pass urine. | No burning.
  haematuria: No, my urine has never been red. | Nothing red.
  flank-pain: No, there's nothing round by the kidney. | No loin pain.
  back-pain: No, my back is fine. | No back pain.
  testicular: No, there's no pain or swelling in my testicles. | All normal there.
  lumps: No, I've found no lump in the groin or elsewhere. | No lumps.
  dizziness: No, I haven't felt faint. | No dizziness.
  sleep: I wake when I roll over, but I get back off. | A bit broken.
  fluid-intake: I'm drinking well enough, mostly tea and water. | Fluids are staying down.
  recent-food: I had toast at seven. Nothing suspect beforehand, and my husband is well. | Only toast today.
  medical-history: I have high blood pressure. And a camera test five years ago found little pouches in my bowel, which I was told to ignore. | Blood pressure, and those pouches.
  previous-care: My GP saw me this morning. I had a colonoscopy five years ago, which showed only some little pouches. | Just the GP, and the old camera test that found pouches.
  blood-pressure: My blood pressure is well controlled on one tablet. | It's treated.
  surgery: I've had no operations. | None.
  medication: I take amlodipine, ten milligrams daily. | Only amlodipine.
  supplements: I've been buying paracetamol, and that's all. | Just paracetamol.
  anti-inflammatories: No, I haven't taken ibuprofen. | No anti-inflammatories.
  antibiotics: I've had no antibiotics for years. | None recently.
  steroids: No, I take no steroids, and my immune system is sound as far as I know. | No steroids.
  allergies: I've no allergies. I've taken penicillin without trouble. | None.
  family-history: There's no bowel cancer or colitis in the family. My father had a stroke. | Only my father's stroke.
  smoking: I stopped smoking twenty years ago, after fifteen years of ten a day. | I'm an ex-smoker.
  alcohol: I have about four glasses of wine a week. | A little wine.
  recreational-drugs: No, I don't use drugs. | None.
  diet: I live on white bread, cheese and meat. Vegetables and I have never got on. | White bread, meat, and very little that's green.
  exercise: I take very little exercise, I'm afraid. | I'm mostly sitting.
  occupation: I'm a translator, working from home. | I translate legal documents.
  living-situation: I live with my husband, Gareth. | With my husband.
  support: I'm fully independent, and Gareth is at home. | I have Gareth.
  travel: I haven't been abroad in the past year. | No recent travel.
  immunisation: My vaccinations are up to date. | I've had them all.
  sexual-history: Only my husband, for twenty-five years. | Just Gareth.
  driving: I drive, though Gareth brought me. | Yes, I drive.
  air-in-urine: No, there are no bubbles or bits in my urine. | No bubbles, I'm glad to say.

findings:
  left-low:
    label: Left iliac fossa pain
    weight: 3
    topics: [abdominal-pain.site]
    tells: [on the left]
    why: The sigmoid colon lies here, and is where diverticula cluster.
    question: Where is the pain?
    nudge: Establish exactly where it hurts.
    direction: In a man, few organs occupy each lower corner.
  constant:
    label: Constant rather than colicky
    weight: 1
    topics: [abdominal-pain.character, abdominal-pain.timing]
    tells: [steady]
    why: Constant pain suggests inflammation rather than a stone or spasm.
    question: Does the pain come and go?
    nudge: Ask how the pain behaves through the day.
    direction: Its pattern separates inflammation from spasm.
  feverish:
    label: Two days of fever
    weight: 2
    topics: [fever]
    tells: [feverish]
    why: Fever separates diverticulitis from painful diverticular disease, and argues for antibiotics.
    question: Have you had a fever?
    nudge: Ask whether he has had a temperature at home.
    direction: Systemic upset affects how actively you treat.
  bowels:
    label: Long-standing constipation
    weight: 2
    topics: [bowel-habit, constipation]
    tells: [tended to constipation]
    why: Years of straining raise the pressure in the sigmoid colon.
    question: How have your bowels been?
    nudge: Ask about his bowels, both now and over the years.
    direction: A lifetime's habit can prepare the ground for an acute illness.
  pouches:
    label: Pouches seen at an earlier colonoscopy
    weight: 3
    topics: [medical-history, previous-care]
    tells: [pouches]
    why: He has known diverticulosis.
    question: Do you have any medical conditions?
    nudge: Ask about past conditions and investigations.
    direction: Earlier diagnoses and test results can shorten today's list.
  low-fibre:
    label: A diet low in fibre
    weight: 1
    topics: [diet]
    tells: [white bread]
    why: It is the main risk factor that he can change.
    question: What is your usual diet like?
    nudge: Find out what he usually eats.
    direction: It bears on both the cause and your advice.
  no-alarm:
    label: No rectal bleeding
    weight: 1
    topics: [blood-in-stool]
    tells: [seen no blood]
    why: Bleeding would raise the chance of cancer or colitis.
    question: Have you seen any blood in your stools?
    nudge: Ask about bleeding from the bowel.
    direction: At his age a tumour can present in the same way.
  no-fistula:
    label: No air or debris in the urine
    weight: 1
    topics: [urinary, urine-appearance, air-in-urine]
    tells: [bubbles]
    why: Air or debris in the urine would mean a fistula to the bladder.
    question: Have you had any problems with your waterworks?
    nudge: Ask about his urine.
    direction: The bladder is a close neighbour, and can be either mimic or victim.

examination:
  abdominal:
    finding: Tender in the left iliac fossa, with local guarding. Soft elsewhere. No mass, hernia or loin tenderness, and the aorta is not expansile. Bowel sounds present.
    required: It distinguishes local inflammation from an abscess or generalised peritonitis.
    nudge: Feel his abdomen, and note how far any guarding extends.
  rectal:
    finding: With a chaperone. Tender high on the left. No mass. Smooth prostate. Soft brown stool with no blood.
    required: It looks for a tumour, blood or a pelvic abscess.
    nudge: With a change in his bowels, examine the rectum.
  general:
    finding: Flushed and warm, but not distressed at rest. BMI 30. No pallor or jaundice.

values: {white-cells: 14.8, crp: 136, haemoglobin: 144, lactate: 1.2, calprotectin: 320}

tests:
  ct-abdomen-pelvis:
    essential: With raised inflammatory markers, CT confirms the cause and finds any abscess or perforation.
    nudge: Cross-sectional imaging would show the cause and any complication.
    report: An 8 cm length of sigmoid colon is thickened, with many outpouchings and stranding of the surrounding fat. No abscess, free gas, fistula or obstruction.
  crp:
    essential: A high level predicts complications and prompts imaging.
    nudge: Put a number on the inflammation.
  fbc:
    essential: It shows the neutrophilia, and anaemia would suggest a tumour.
    nudge: Check his white cells and haemoglobin.
  urea-electrolytes:
    essential: Kidney function is needed before contrast and antibiotics.
    nudge: Know his kidney function before he goes for a scan.
  ultrasound-abdomen:
    reasonable: It is an alternative when CT is not possible.
    report: A thick-walled, tender loop of colon in the left iliac fossa, with bright fat around it. No collection.
    picture: none
  ct-kub:
    inappropriate: The pain is not colicky and there is no haematuria. He needs a study with contrast.
    report: No urinary stone. There is fat stranding around a thickened sigmoid colon.
    picture: none
  colonoscopy:
    inappropriate: Inflating an acutely inflamed colon may perforate it.
    report: Abandoned for pain in a red, swollen sigmoid colon with many wall openings.
  sigmoidoscopy:
    inappropriate: It should wait until the inflammation has settled.
    report: Red, swollen sigmoid mucosa, with pus at the mouth of one of many pockets.
  ct-colonography:
    inappropriate: It requires inflation of the colon, which is unsafe now.
    report: Not performed, because of local peritonism.
reasonableTests: [blood-cultures, urine-culture, amylase, lipase, group-and-save, chest-xray, stool-culture, ultrasound-aorta, abdominal-xray, c-difficile-test, fit, faecal-calprotectin]

diagnosis:
  title: Acute diverticulitis
  code: K57.32
  synonyms: [diverticulitis, sigmoid diverticulitis, uncomplicated diverticulitis, colonic diverticulitis, inflamed diverticulum]
  giveaways: [diverticula, diverticular, diverticulosis]
  for:
    finding.left-low: Left iliac fossa pain
    finding.feverish: Fever
    finding.pouches: Known diverticulosis
    test.ct-abdomen-pelvis: Inflamed sigmoid colon

rivals:
  - title: Colorectal cancer
    for: {finding.bowels: Altered bowels at 63}
    against: {finding.no-alarm: No bleeding, answer.weight-change: Steady weight, test.fbc: No anaemia}
  - title: Ureteric stone
    for: {finding.left-low: One-sided pain}
    against: {finding.constant: Not colicky, test.urinalysis: No haematuria}
  - title: Acute appendicitis
    for: {finding.feverish: Fever with local guarding}
    against: {finding.left-low: Left-sided from the start, test.ct-abdomen-pelvis: The disease is in the sigmoid}

management:
  actions:
    antibiotics:
      label: Give antibiotics, as he is systemically unwell
      weight: 3
      wordings: [antibiotics, co-amoxiclav, metronidazole, cefalexin, cefuroxime, abx]
    analgesia:
      label: Give simple analgesia
      weight: 1
      wordings: [paracetamol, analgesia, pain relief, painkillers]
    fluids:
      label: Keep him hydrated, and build up food as tolerated
      weight: 1
      wordings: [clear fluids, oral fluids, IV fluids, diet as tolerated, hydration]
    complications:
      label: Reassess for abscess or perforation
      weight: 1
      wordings: [serial examination, reassess, repeat CT, safety net, review in 48 hours]
    later-scope:
      label: Consider examining the colon after recovery
      weight: 2
      wordings: [colonoscopy, flexible sigmoidoscopy, CT colonography, interval endoscopy]
    fibre:
      label: Advise more fibre in the long term
      weight: 2
      wordings: [high fibre, increase fibre, more fibre, ispaghula, Fybogel, dietary advice]
  harmful:
    nsaid:
      label: Giving an NSAID
      penalty: 1
      why: NSAIDs raise the risk of perforation.
      wordings: [ibuprofen, naproxen, diclofenac, NSAID]
    resect:
      label: Operating on uncomplicated disease
      penalty: 2
      why: He has no perforation, and would risk a needless stoma.
      wordings: [emergency laparotomy, emergency colectomy, immediate surgery]
    acute-scope:
      label: Endoscopy during the attack
      penalty: 2
      why: Inflating an acutely inflamed colon may perforate it.
      wordings: [emergency colonoscopy, emergency sigmoidoscopy]
  modelPlan: He is febrile, so give co-amoxiclav, by mouth once improving, for five days. Regular paracetamol. Clear fluids, then diet as tolerated. Observe overnight and reassess, with repeat CT if he worsens. Consider colonoscopy six to eight weeks after recovery. In the long term advise a high fibre diet, exercise and weight loss.

hints:
  thinking:
    - needs: []
      leadsTo: finding.left-low
      text: Three days of worsening pain suggests inflammation. Locate it before you name it.
    - needs: [finding.left-low]
      leadsTo: finding.pouches
      text: The colon and the ureter are the main candidates there. Find out whether either has been looked at before.
    - needs: [finding.left-low, finding.feverish]
      leadsTo: test.ct-abdomen-pelvis
      text: Local pain with fever could be simple inflammation, an abscess or a leak. Your hands cannot tell which.
  historyDone: Years of low fibre and straining changed the wall of his colon. Think what happens when one of those changes becomes inflamed.
  examinationDone: The guarding is confined to one corner and there is no mass, so the process seems contained.
  investigationsDone: Read the scan twice, once for what is inflamed and once for the complications that are absent.

teaching: Constant left iliac fossa pain with fever and altered bowels in an older adult is usually diverticulitis. When inflammatory markers are raised, contrast CT separates uncomplicated disease from abscess, perforation and fistula. A well patient may need no antibiotics, but one who is systemically unwell does. Avoid NSAIDs and acute endoscopy, and consider examining the colon later, since cancer can look the same.

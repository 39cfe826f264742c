format: 1
id: hamza-blackwell
title: Pain in my side
specialty: Renal and urology
difficulty: 1
presentation: loin-pain
hintPool: 3

patient: {name: Hamza Blackwell, age: 38, sex: male, manner: in-pain}
setting: Emergency department, 06:15
briefing: Came by taxi with pain in his side. He is in pyjama trousers and a coat, and speaks through his teeth.
vitals: {heartRate: 96, bloodPressure: 146/88, respiratoryRate: 20, oxygenSaturation: 99, temperature: 36.8}

topics:
  comfort:
    name: Getting comfortable
    examples: [Can you get comfortable?, Can you lie still?, Do you prefer to keep still or move about?]

symptoms:
  flank-pain:
    answer: Yes. My left side. It's horrendous. | The left side. Really bad.
    onset: Three this morning. It woke me. | About three hours ago.
    onset-speed: Fast. Nothing to agony in ten minutes. | Within minutes.
    trigger: I was asleep. I did a double shift yesterday, that's all. | It woke me up.
    site: Left side, round the back, under the ribs. | My left loin.
    radiation: It shoots round the front and down to my groin. | Down into the groin.
    character: Like being gripped and twisted. It comes in waves. | Gripping waves.
    severity: Ten at the peak. Five in between. | Up to ten.
    timing: In waves. Twenty minutes or so, then it eases, then it's back. | It comes in waves.
    progression: Just as bad. It seems lower than it was. | No better.
    aggravating: Nothing. It does what it wants. | Moving doesn't affect it.
    relieving: Nothing. I can't keep still. I've been pacing since it woke me. | I keep pacing, but nothing helps.
    positional: No position helps. I can't keep still. | I'm pacing, lying, kneeling. No good.
    pleuritic: Breathing doesn't change it. | No worse on a breath.
    treatments-tried: Two paracetamol at four. I brought them up. | Paracetamol, which didn't stay down.
    previous-episodes: Never. | First time.
  abdominal-pain:
    answer: It comes round from my left side, down to my groin. | Left side, into the groin.
    onset: Since three. | Three hours.
    site: Low on the left. | The left.
  back-pain:
    answer: Not the spine. It's off to the left, under the ribs. | Just the left side of my back.
    onset: Three this morning. | It woke me.
  testicular:
    answer: It shoots down my groin to the left one. But it's not swollen, or sore to touch. | Only what shoots down the groin.
    onset: The last hour or so. | About an hour.
  nausea-vomiting:
    answer: I've thrown up twice, when it peaks. | Thrown up twice.
    onset: About four. | An hour after it began.
  haematuria:
    answer: My pee was pink just now. No clots. | It looked pink.
    onset: Just this morning. | An hour ago.
  urine-appearance:
    answer: It was pink this morning. Not cloudy or smelly. | Pinkish.
    onset: Today. | This morning.
  urinary:
    answer: I keep feeling I need to go, and it was pink. | It's pink, and I keep wanting to go.
    onset: The last hour. | Since about five.
  urinary-frequency:
    answer: I keep feeling I need to pee. | I want to go all the time.
    onset: An hour or so. | Since five.
  sweating:
    answer: I break into a sweat when it's bad. | Sweaty with the pain.
    onset: Since it began. | Three hours.

answers:
  complaint: My side. I've never known pain like it. | This pain in my side. It's unreal.
  tell-more: It's just so bad. Can I have something first? | Sorry. It's hard to talk.
  ideas: Appendix? Which side's that? | Something's burst, I thought.
  concerns: That I need an operation. | That something's ruptured.
  expectations: Painkillers. Strong ones. | Get rid of the pain.
  impact: I couldn't even dress properly. | I can't function.
  fever: No fever. No shivers. | I've not been feverish.
  dysuria: It doesn't burn to pee. | No stinging.
  urine-flow: It comes out fine. Normal amount. | I'm passing it okay.
  fluid-intake: I hardly drink at work. Two coffees and a can, all day. | I hardly drink anything.
  vomit-content: Just last night's dinner. | Only food.
  bowel-habit: Bowels are normal. Went yesterday. | No change.
  fainting: I haven't fainted. | No blackouts.
  dizziness: Not dizzy. | No.
  lumps: No lumps or bulges. | Nothing sticking out.
  injury: No injury. I've lifted nothing heavy. | I've not hurt it.
  numbness: My legs feel normal. | No numbness.
  appetite: Can't think about food. It was fine yesterday. | Not now.
  sleep: I sleep fine, until tonight. | Normally well.
  medical-history: Nothing. No kidney trouble, no ulcers. I've got both kidneys. | No conditions.
  lung-history: No asthma. | Lungs are fine.
  surgery: No operations. | None.
  medication: No medicines. | Nothing regular.
  supplements: No supplements. Just that paracetamol. | Only paracetamol.
  anti-inflammatories: Not today. Ibuprofen's always been fine for me. | None lately, but I can take it.
  allergies: No allergies. | None.
  family-history: My dad's passed gravel from his kidneys, twice. | Dad's had gravel in his kidneys.
  smoking: Don't smoke. | Never.
  alcohol: I don't drink alcohol. | None.
  recreational-drugs: No drugs. | Never.
  caffeine: Two coffees and a cola. | A couple of coffees.
  occupation: I'm a baker. By the ovens all day. Forty degrees in there. | I work the ovens in a bakery.
  diet: Lots of meat. Lots of salt. | Meat and crisps, mostly.
  living-situation: I live with my wife and two kids. | Wife and kids.
  support: My wife's home with the kids. She'll come. | My wife.
  recent-food: Lamb and rice at nine. Everyone had it. | Dinner at nine.
  travel: Not been away. | No travel.
  immunisation: Had all my jabs. | Up to date.
  driving: I drive. Couldn't today. | Yes, usually.
  sexual-history: Only my wife. | Just her.
  comfort: I can't keep still. Pacing, kneeling, nothing works. | I can't keep still at all.

findings:
  radiation:
    label: Spreads from loin to groin
    weight: 3
    topics: [flank-pain.radiation, abdominal-pain, testicular]
    tells: [groin]
    why: The pain follows the ureter's nerve supply as the stone descends.
    question: Does the pain spread anywhere?
    nudge: Ask whether the pain travels.
    direction: The route of a pain can trace out the organ.
  colic:
    label: Comes in waves
    weight: 2
    topics: [flank-pain.timing, flank-pain.character]
    tells: [waves]
    why: A blocked muscular tube contracts in spasms.
    question: Is the pain constant, or does it come and go?
    nudge: Find out how the pain behaves from minute to minute.
    direction: Inflamed organs and blocked tubes hurt with different rhythms.
  restless:
    label: Cannot keep still
    weight: 2
    topics: [flank-pain.relieving, flank-pain.positional, comfort]
    tells: [keep still]
    why: People with colic writhe, while those with peritonitis lie still.
    question: Does anything make the pain better?
    nudge: Ask what he does to get comfortable.
    direction: Behaviour in pain shows whether the peritoneum is involved.
  blood:
    label: Pink urine
    weight: 2
    topics: [haematuria, urine-appearance, urinary]
    tells: [pink]
    why: The stone scrapes the lining of the ureter.
    question: Have you seen any blood in your urine?
    nudge: Ask how his urine has looked.
    direction: It can tell you which system is the source.
  afebrile:
    label: No fever
    weight: 3
    topics: [fever]
    tells: [no fever]
    why: An infected, obstructed kidney would need draining at once.
    question: Have you had a fever?
    nudge: Ask about temperature and chills.
    direction: One answer would turn a painful problem into a dangerous one.
  dry:
    label: Drinks very little
    weight: 1
    topics: [fluid-intake]
    tells: [hardly drink]
    why: Concentrated urine is the main preventable cause.
    question: How much fluid do you drink?
    nudge: Ask what he drinks in a working day.
    direction: Daily habits may explain why this happened.
  family:
    label: His father passed gravel
    weight: 1
    topics: [family-history]
    tells: [gravel]
    why: A family history more than doubles the risk.
    question: Do any illnesses run in your family?
    nudge: Ask whether relatives have had anything similar.
    direction: Some tendencies are shared.

examination:
  abdominal:
    finding: Soft, with no guarding. Mild tenderness in the left loin. No pulsatile mass or hernia. Bladder not palpable.
    required: A soft abdomen despite severe pain is typical, and it excludes peritonitis and a hernia.
    nudge: Examine his abdomen and both loins.
  genital:
    required: Pain reaching the testis means that torsion must be excluded.
    nudge: With a chaperone, check his testes.
  general: {finding: Pale and sweating. He paces and leans on the wall. Not flushed or toxic.}
  hydration: {finding: Slightly dry lips. Warm hands. Capillary refill under 2 seconds.}

values: {white-cells: 11.4, creatinine: 98, urea: 7.2, crp: 4}

tests:
  ct-kub:
    essential: A low-dose plain CT gives the size and position of the stone.
    nudge: Choose the scan that shows the urinary tract best without contrast.
    report: A 4 mm dense focus in the lower left ureter, just above the bladder, with mild dilatation above it. The right kidney and aorta are normal.
    picture: {stone: {side: left, site: lower-ureter}, hydronephrosis: left}
  urinalysis:
    essential: Blood supports the diagnosis, and nitrites would warn of infection.
    nudge: Dip his urine.
    report: Blood 3+. Leucocytes and nitrites negative.
  urea-electrolytes:
    essential: Kidney injury would call for urgent drainage.
    nudge: Check that his kidneys are coping.
  ultrasound-renal:
    reasonable: It shows obstruction but often misses the cause.
    report: Mild dilatation of the left collecting system. The right kidney is normal.
    picture: {hydronephrosis: left}
  ultrasound-abdomen:
    reasonable: It looks for other causes.
    report: Mild dilatation of the left collecting system. Otherwise normal.
    picture: none
  abdominal-xray:
    reasonable: If the stone is visible, plain films can follow it.
    report: A 4 mm opacity low in the left side of the pelvis. Normal bowel gas.
    picture: {stone: {side: left, site: lower-ureter}}
  urine-culture:
    reasonable: It excludes infection.
    report: Many red cells. No growth.
  ct-abdomen-pelvis:
    inappropriate: Contrast and a higher dose add nothing to a plain scan here.
    report: A 4 mm dense focus in the lower left ureter, with mild dilatation above it.
  ct-urogram:
    inappropriate: It is the test for painless bleeding, and carries several times the dose.
    report: Contrast is held up at a 4 mm focus in the lower left ureter.
  cystoscopy:
    inappropriate: It is invasive and the cause is clear without it.
reasonableTests: [urate, amylase, lipase, ultrasound-aorta, bladder-scan, ultrasound-scrotum, pth, blood-cultures, urine-calcium, group-and-save, chest-xray, sti-screen]

diagnosis:
  title: Ureteric stone
  code: N20.1
  synonyms: [renal colic, ureteric colic, kidney stone, renal stone, ureteric calculus, ureteral stone, renal calculus, urolithiasis, nephrolithiasis, ureterolithiasis, VUJ stone]
  giveaways: [stone, calculus, colic]
  for:
    finding.radiation: Loin to groin
    finding.restless: Restless with pain
    test.urinalysis: Blood without infection
    test.ct-kub: A 4 mm stone

rivals:
  - title: Acute pyelonephritis
    for: {exam.abdominal: Loin tenderness}
    against: {finding.afebrile: No fever, test.urinalysis: No leucocytes or nitrites}
  - title: Ruptured abdominal aortic aneurysm
    for: {finding.radiation: Abrupt loin to groin pain}
    against: {briefing: Aged 38 and not shocked, test.ct-kub: A normal aorta}
  - title: Testicular torsion
    for: {answer.testicular: Pain reaching the testis}
    against: {exam.genital: Normal testes}

management:
  actions:
    nsaid:
      label: Give an NSAID first
      weight: 3
      wordings: [diclofenac, NSAID, ketorolac, ibuprofen, naproxen]
    antiemetic:
      label: Treat the vomiting
      weight: 1
      wordings: [antiemetic, ondansetron, cyclizine, metoclopramide]
    pass:
      label: Let it pass, considering an alpha blocker
      weight: 3
      wordings: [tamsulosin, alpha blocker, expulsive therapy, conservative, watchful waiting, pass spontaneously]
    urology:
      label: Arrange urology follow-up
      weight: 2
      wordings: [urology, urologist, stone clinic, repeat imaging]
    safety:
      label: Return for fever or uncontrolled pain
      weight: 1
      wordings: [safety net, return if fever, return if worse, red flags]
    prevent:
      label: Advise on prevention
      weight: 2
      wordings: [fluid intake, drink more, hydration, reduce salt, dietary advice, stone analysis]
  harmful:
    diuretic:
      label: Forcing a diuresis
      penalty: 1
      why: It raises the pressure and the pain, and does not move the stone.
      wordings: [furosemide, forced diuresis]
  modelPlan: Rectal diclofenac and an antiemetic, adding IV paracetamol if needed. Once comfortable, home to let it pass spontaneously, with tamsulosin. Check calcium and catch the stone for analysis. Urology follow-up in four weeks. Return if fever, vomiting or uncontrolled pain. Raise his fluid intake to three litres a day and reduce salt.

hints:
  thinking:
    - needs: []
      leadsTo: finding.colic
      text: Severe pain in the side is a blocked tube, an infected organ or a leaking vessel. Its rhythm helps to choose.
    - needs: [finding.colic]
      leadsTo: finding.radiation
      text: That rhythm belongs to a muscular tube. Follow the pain to learn which one.
    - needs: [finding.radiation]
      leadsTo: finding.afebrile
      text: Before you treat only the pain, find out whether infection is part of this.
  historyDone: The pain has moved down as though following something, and his urine shows a scratched lining.
  examinationDone: So much pain with so little to find suggests a source behind the peritoneum.
  investigationsDone: Note the size and position, the creatinine and the absence of infection. Together they decide whether he can wait.

teaching: Waves of loin-to-groin pain in a restless patient are ureteric colic. An NSAID is the best analgesic, and a low-dose plain CT the best test. Most stones under 5 mm pass alone. Fever, kidney injury, a single kidney or uncontrolled pain needs urgent urology. Over sixty, think of the aorta first.

format: 1
id: lorraine-mehta
title: Stomach pain and feeling sick
specialty: Surgery
difficulty: 1
presentation: abdominal-pain
hintPool: 3

patient: {name: Lorraine Mehta, age: 49, sex: female, manner: chatty}
setting: Surgical assessment unit, 16:30
briefing: Referred by the out-of-hours service with abdominal pain and nausea. She is holding a sick bowl and, between winces, apologising for the state of her hair.
vitals: {heartRate: 102, bloodPressure: 136/82, respiratoryRate: 18, oxygenSaturation: 97, temperature: 38.2}

symptoms:
  abdominal-pain:
    answer: Oh, the pain in my stomach is something else, and I've had three children. | It's my stomach, love, it's awful.
    onset: It started the night before last, about ten, just as we were going up to bed. | Getting on for two days now.
    onset-speed: It wound itself up over about half an hour. | Over half an hour or so.
    trigger: We'd had fish and chips for my husband's birthday, and it began two hours later. | It came on after fish and chips.
    site: Up here under my right ribs, just where my bra sits. | Under my right ribs.
    radiation: It goes round to my right shoulder blade, like someone's got a thumb in there. | Through to the shoulder blade.
    character: A deep, heavy, gripping ache. | It's a heavy ache that grips.
    severity: Seven out of ten, and I'm not one to exaggerate, whatever my husband says. | A good seven.
    timing: It hasn't let up once since it started, day or night. | It hasn't let up at all.
    progression: It's got steadily worse, and it hasn't let up once. | Worse, and it hasn't let up.
    aggravating: Taking a big breath, or anything pressing on it. The seat belt was murder. | Deep breaths and pressure.
    pleuritic: A big breath catches me in the stomach, so I'm taking little ones. | It catches when I breathe in.
    meal-related: Anything greasy sets me off. This lot started after fish and chips. | Greasy food does it.
    positional: I'm best keeping still. Sitting forward doesn't help. | No position really helps.
    relieving: Nothing much. A hot water bottle is a bit of company. | Nothing shifts it.
    treatments-tried: I've had paracetamol and half a bottle of Gaviscon, and I might as well have had squash. | Paracetamol and Gaviscon, no use.
    previous-episodes: I've had four or five little attacks since the summer, but they always went in an hour or two. | A few little attacks, which went off by themselves.
  nausea-vomiting:
    answer: I feel horribly sick, and I've been sick three times. | Three times I've been sick.
    onset: It started an hour or so after the pain. | Soon after the pain.
    timing: Twice the first night, and once this morning. | Three times altogether.
  fever:
    answer: I've been burning up since yesterday, though I've had no teeth-chattering shakes. | Burning up, yes, but no shakes.
    onset: Since yesterday teatime. | About a day.
    severity: It was thirty-eight point three at home. | Just over thirty-eight.
  back-pain:
    answer: The pain goes round to my right shoulder blade. My actual back's all right. | Only at the shoulder blade.
    onset: It came with the stomach pain. | The night before last.
  appetite:
    answer: I've not wanted a thing, and that's not like me at all. | I'm right off my food.
    onset: Since the pain started. | Two days.
  bloating:
    answer: I do feel a bit blown up and burpy. | A little bloated.
    onset: Since this began. | A couple of days.
  sweating:
    answer: I've been a bit sweaty, on and off, day and night. | A bit sticky.
    onset: Since yesterday. | About a day.
  night-sweats:
    answer: I was sweaty last night, but I'm not as a rule. | Only last night.
    onset: Just last night. | The one night.
  fatigue:
    answer: I feel like a wrung-out dishcloth. | Worn out.
    onset: These two days. | Since it started.

answers:
  complaint: I've got this dreadful pain in my stomach, and I feel so sick. I said to Raj, this isn't wind. | It's stomach pain, and feeling sick with it.
  tell-more: I kept thinking it would pass, because we've got the decorator coming. In the end my daughter rang for me. | I put up with it as long as I could, and then my daughter took over.
  ideas: I did wonder about an ulcer. My friend Sue had one. | An ulcer, I thought.
  concerns: My daughter's getting married in five weeks, and I can't be ill for that. | Missing the wedding.
  expectations: I'd like a scan, and whatever it is sorted out for good. | Find it and fix it, please.
  impact: I've had to cancel two days of clients. | I can't work like this.
  vomit-content: I brought up my dinner, and since then just yellowy water. | Food, then yellow fluid.
  haematemesis: No, there's been no blood when I'm sick, and nothing dark. | No blood.
  jaundice: No, I've not gone yellow. I had a good look at my eyes in the mirror. | I've not gone yellow.
  urine-appearance: My wee's its usual straw colour. | Straw colour, same as ever.
  stool-appearance: My poo's an ordinary brown, not pale. | Ordinary brown.
  itch: No, I'm not itchy. | No itching.
  bowel-habit: My bowels went yesterday as normal, and I'm passing wind. | They're regular.
  blood-in-stool: No, nothing red or black in the toilet. | No blood.
  heartburn: No, I don't get acid or burning. | No heartburn.
  chest-pain: No, it's not in my chest. | No chest pain.
  breathlessness: I'm not short of breath, I'm just careful how I breathe. | Not breathless.
  cough: No, I've no cough. | No coughing.
  dysuria: No, it doesn't sting when I wee. | No stinging.
  flank-pain: No, it's not down by my kidneys. It's higher. | Not in the kidney area.
  weight-change: I've lost two stone in five months, on purpose, for the wedding. I'm thirteen stone now. | Two stone off, by dieting.
  diet: I've been on slimming shakes, and lost two stone. I do fall off the wagon at weekends. | Shakes, mostly, which took two stone off.
  recent-food: My last proper meal was fish and chips, two nights ago. Everyone else had the same and they're fine. | Nothing since the fish and chips.
  fluid-intake: I'm keeping sips of water down, just about. | Only sips.
  sleep: I've had two nights on the settee, wide awake. | Hardly a wink.
  last-period: My last period was two weeks ago. | A fortnight back.
  periods: My periods still turn up every month, more's the pity. | Still regular.
  pregnancy: Pregnant? No, Raj had the snip years ago. | I'm not pregnant.
  contraception: My husband's had a vasectomy. I'm not on the pill or HRT. | He's had the snip.
  obstetric-history: I've had three babies, all normal births. | Three children.
  medical-history: I've nothing wrong with me as a rule, touch wood. Nobody's ever told me I have stones or an ulcer. | No conditions that I know of.
  surgery: I had my tonsils out at seven. Nothing on my tummy. | Only tonsils.
  sore-throat: No, my throat's fine. | No sore throat.
  admissions: I've only been in for my tonsils and my babies. | Nothing since the children.
  previous-care: I rang 111 today, and their doctor sent me in. I've never had a scan. | Only the out-of-hours doctor.
  medication: I don't take anything from the doctor, and no slimming jabs either. | No prescriptions.
  supplements: Just paracetamol and Gaviscon these two days. | Only those two from the chemist.
  anti-inflammatories: No, I've not had ibuprofen or aspirin. | None of those.
  blood-thinners: No, I'm not on blood thinners. | None.
  allergies: I've no allergies, and penicillin's fine. | Not allergic to anything.
  family-history: My mum had an operation for stones in her tummy, and kept them in a jar. | Mum had stones taken out.
  smoking: I've never smoked. | Not a smoker.
  alcohol: I have a couple of glasses of prosecco a month. I'm a cheap date. | Hardly any, just the odd prosecco.
  recreational-drugs: Drugs? No, never. | Never touched them.
  occupation: I'm a mobile hairdresser. | I do hair.
  living-situation: I live with my husband, Raj, and our youngest. | With Raj and our son.
  support: I've Raj and the children, all fussing. | Plenty of help.
  travel: We've not been away since Tenerife last spring. | No recent trips.
  immunisation: I've had all my jabs. | Up to date.
  sexual-history: There's only Raj, twenty-six years now. | Just my husband.
  driving: I drive for work, every day. | Yes, I drive.
  joint-pain: My joints are all right, but this pain goes round to my right shoulder blade. | Only the shoulder blade, not the joints.
  eating-behaviour: I'm watching what I eat for the wedding, but I don't binge or make myself sick. | It's only ordinary slimming, love.

findings:
  upper-right:
    label: Right upper quadrant pain
    weight: 3
    topics: [abdominal-pain.site]
    tells: [right ribs]
    why: It places the problem in the gallbladder or liver, or at the lung base.
    question: Where is the pain?
    nudge: Ask her to show you where it is.
    direction: Each quadrant has its own short list.
  scapula:
    label: Radiates to the right scapula
    weight: 1
    topics: [abdominal-pain.radiation, back-pain, joint-pain]
    tells: [shoulder blade]
    why: Biliary pain is referred to the tip of the right scapula.
    question: Does the pain spread anywhere?
    nudge: Find out whether she feels it anywhere else.
    direction: Organs refer pain to predictable places.
  unremitting:
    label: Constant for nearly two days
    weight: 2
    topics: [abdominal-pain.timing, abdominal-pain.progression]
    tells: [hasn't let up]
    why: Biliary colic settles within about six hours. Longer pain means inflammation.
    question: Is the pain constant or does it come and go?
    nudge: Ask about the pattern of the pain since it began.
    direction: A passing blockage and an inflamed organ keep different time.
  fatty-meal:
    label: Began after a fatty meal
    weight: 2
    topics: [abdominal-pain.trigger, abdominal-pain.meal-related, recent-food]
    tells: [fish and chips]
    why: Fat makes the gallbladder contract against an impacted stone.
    question: Is the pain related to eating?
    nudge: Explore any link with food.
    direction: What came just before may show which organ was put to work.
  earlier:
    label: Earlier short attacks
    weight: 2
    topics: [abdominal-pain.previous-episodes]
    tells: [little attacks]
    why: These were biliary colic, and show that she has stones.
    question: Have you had this pain before?
    nudge: Ask whether this pain is entirely new to her.
    direction: A first attack and a recurring one have different causes.
  feverish:
    label: Fever without rigors
    weight: 2
    topics: [fever]
    tells: [burning up]
    why: Fever separates cholecystitis from colic, while rigors would suggest cholangitis.
    question: Have you had a fever?
    nudge: Ask about her temperature and any shivering.
    direction: Inflammation changes both the diagnosis and the treatment.
  not-yellow:
    label: No colour change to suggest jaundice
    weight: 1
    topics: [jaundice, urine-appearance, stool-appearance]
    tells: [gone yellow, straw colour, ordinary brown]
    why: Jaundice, dark urine or pale stools would suggest a stone in the common duct.
    question: Have your skin or eyes turned yellow?
    nudge: Ask about the colour of her skin and eyes.
    direction: A blocked main duct would be a more urgent problem.
  slimming:
    label: Rapid, deliberate weight loss
    weight: 1
    topics: [weight-change, diet]
    tells: [two stone]
    why: Rapid weight loss promotes cholesterol stones.
    question: Has your weight changed recently?
    nudge: Ask about her weight over recent months.
    direction: A change in either direction can be a cause or a warning.

examination:
  abdominal:
    finding: Tender with guarding below the right costal margin. Her breath catches as she inhales against your hand there, but not on the left. Soft elsewhere, with no mass. Bowel sounds normal.
    required: Murphy's sign localises the inflammation.
    nudge: Palpate all four quadrants, and have her breathe in as you do.
  general:
    finding: Flushed, warm and uncomfortable. BMI 31. Sclerae white, and no scratch marks.
    required: Jaundice would point to the common duct.
    nudge: Look at her as a whole, and at her eyes in good light.
  respiratory:
    finding: Shallow breaths because of pain. Both bases are resonant and clear.
  hydration:
    finding: Lips a little dry. Warm hands, with capillary refill under 2 seconds.

values: {white-cells: 15.2, crp: 124, bilirubin: 18, alt: 32, alp: 126, amylase: 64, lactate: 1.4}

tests:
  ultrasound-abdomen:
    essential: It shows the stones, the inflamed wall and the width of the duct.
    nudge: Choose the imaging that suits the upper abdomen best and uses no radiation.
    report: A distended gallbladder with several shadowing stones. The wall is 6 mm thick with a rim of fluid, and is tender under the probe. The common duct is 4 mm.
    picture: {gallstones: true, thickGallbladder: true}
  lft:
    essential: A cholestatic pattern would suggest a duct stone.
    nudge: Check her liver enzymes and bilirubin.
  fbc:
    essential: The white count confirms inflammation and helps to grade it.
    alternatives: [crp]
    nudge: Look in her blood for evidence of inflammation.
  amylase:
    essential: Pancreatitis must be excluded in any upper abdominal pain.
    alternatives: [lipase]
    nudge: One enzyme should be measured in all severe upper abdominal pain.
  ct-abdomen-pelvis:
    reasonable: It is useful if a complication is suspected, though ultrasound comes first.
    report: A distended, thick-walled gallbladder with surrounding fat stranding. No perforation. Pancreas and ducts normal.
  mrcp:
    inappropriate: With normal bilirubin and a narrow duct, a duct stone is unlikely.
    report: Stones in a thick-walled gallbladder. The ducts are clear and of normal calibre.
  ercp:
    inappropriate: There is no duct obstruction to treat, and it can cause pancreatitis.
    report: The common duct is clear. The gallbladder does not fill.
  laparoscopy:
    reasonable: It is the route to definitive treatment, once imaging is done.
    report: A tense, red gallbladder wrapped in omentum.
reasonableTests: [blood-cultures, group-and-save, chest-xray, troponin, ggt, lipase, abg, serum-hcg, urine-culture, abdominal-xray]

diagnosis:
  title: Acute cholecystitis
  code: K81.0
  synonyms: [cholecystitis, calculous cholecystitis, acute calculous cholecystitis, inflamed gallbladder, gallbladder infection, gallbladder inflammation]
  giveaways: [gallbladder, gallstones, Murphy]
  for:
    finding.upper-right: Right upper quadrant pain
    finding.unremitting: Constant for two days
    exam.abdominal: Positive Murphy's sign
    test.ultrasound-abdomen: Stones and a thick wall

rivals:
  - title: Biliary colic
    for: {finding.fatty-meal: Followed a fatty meal, finding.earlier: Earlier attacks}
    against: {finding.unremitting: Far longer than six hours, finding.feverish: Fever}
  - title: Ascending cholangitis
    for: {finding.feverish: Fever with biliary pain}
    against: {finding.not-yellow: No jaundice, test.lft: Normal bilirubin}
  - title: Acute pancreatitis
    for: {answer.nausea-vomiting: Upper abdominal pain and vomiting}
    against: {test.amylase: Normal amylase, finding.upper-right: Pain is right-sided}

management:
  actions:
    operate:
      label: Arrange laparoscopic cholecystectomy within a week
      weight: 3
      wordings: [cholecystectomy, lap chole, remove the gallbladder, gallbladder removal, hot gallbladder list]
    antibiotics:
      label: Give intravenous antibiotics
      weight: 3
      wordings: [antibiotics, co-amoxiclav, cefuroxime, metronidazole, IV abx, piperacillin]
    analgesia:
      label: Relieve pain and nausea
      weight: 1
      wordings: [analgesia, morphine, paracetamol, pain relief, antiemetic, diclofenac]
    fluids:
      label: Give intravenous fluids
      weight: 1
      wordings: [IV fluids, crystalloid, Hartmann's, saline]
    fast:
      label: Fast her for theatre, and keep fat low until then
      weight: 1
      wordings: [nil by mouth, NBM, clear fluids, low fat diet]
    clots:
      label: Prevent venous thrombosis
      weight: 1
      wordings: [VTE prophylaxis, VTE assessment, LMWH, enoxaparin, thromboprophylaxis]
  harmful:
    home:
      label: Sending her home untreated
      penalty: 2
      why: She is febrile and tachycardic, and may develop an empyema or perforate.
      wordings: [send home, discharge today, manage as an outpatient]
  modelPlan: Admit under the surgeons. Give IV fluids, analgesia and an antiemetic. Take cultures and start IV co-amoxiclav. Clear fluids, then nil by mouth for laparoscopic cholecystectomy on this admission, within a week. Give VTE prophylaxis and repeat her liver tests.

hints:
  thinking:
    - needs: []
      leadsTo: finding.upper-right
      text: Begin with anatomy. Pin down the place, and list what lies beneath it.
    - needs: [finding.upper-right]
      leadsTo: finding.unremitting
      text: Three related conditions hurt there. Duration, temperature and skin colour tell them apart, so start with the pattern in time.
    - needs: [finding.upper-right, finding.feverish]
      leadsTo: test.lft
      text: Pain there with a fever makes it important to know whether bile is still draining.
  historyDone: Her earlier attacks ended by themselves. Ask what has changed when the same pain stays and brings a fever, but no yellowing.
  examinationDone: Something tender descends onto your hand as she breathes in, and her eyes are white.
  investigationsDone: Look at the wall as well as the contents, and use the duct and the bilirubin to decide how far the problem extends.

teaching: Gallstones cause colic when they block the cystic duct briefly, cholecystitis when they stay there, and cholangitis when they block the common duct. Pain beyond six hours with fever and Murphy's sign, but no jaundice, is cholecystitis. Confirm with ultrasound and check liver tests and amylase. Give antibiotics and remove the gallbladder within a week rather than waiting for it to settle.

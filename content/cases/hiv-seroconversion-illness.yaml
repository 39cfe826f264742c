format: 1
id: julian-mercer
title: Sore throat and feeling fluey
specialty: Infectious diseases
difficulty: 3
presentation: sore-throat
hintPool: 5
patient: {name: Julian Mercer, age: 41, sex: male, manner: guarded}
setting: GP surgery, 08:50
briefing: He rarely attends. He has come on his way to work and says that this should only take a minute.
vitals: {heartRate: 94, bloodPressure: 124/78, respiratoryRate: 16, oxygenSaturation: 98, temperature: 38.3}

topics:
  prevention:
    name: Preventive tablets
    examples: [Do you take PrEP?, Have you ever taken PrEP or PEP?, Did you take post-exposure prophylaxis?]

symptoms:
  sore-throat:
    answer: Yes, my throat's sore. | I have a sore throat.
    onset: Eight days ago. | Just over a week.
    onset-speed: Over a day or two. | Fairly quickly.
    trigger: I assumed I'd picked something up on the train. | Nothing I could point to.
    site: At the back, on both sides. | Both sides.
    radiation: It doesn't go anywhere else. | Just the throat.
    character: Raw and dry. | It feels raw.
    severity: Five out of ten. It's more how ill I feel with it. | About five.
    timing: It's constant. | All day.
    progression: It's no better, which is why I'm here. | Unchanged.
    aggravating: Hot drinks and orange juice. | Anything hot or sharp.
    relieving: Painkillers, briefly. | Paracetamol, for a while.
    treatments-tried: Lemsip. It hasn't done much. | Only Lemsip.
    previous-episodes: I've had colds. Nothing like this. | Not like this, no.
  fever:
    answer: I've had a temperature every day, up to 39. | It's been up to 39.
    onset: Nine days. It came first. | About nine days.
    timing: Mostly in the evenings. | Every evening.
  rash:
    answer: There are some flat pink blotches on my chest and back. They don't itch. | Pink blotches on my trunk.
    onset: Five days ago, a few days into the fever. | About five days.
    site: Chest, back and a few on my face. Not my palms. | Mainly my upper body.
    character: Small, flat and pink. They fade when I press them. | Flat and pink.
  mouth:
    answer: I have three or four painful ulcers in my mouth. I don't normally get them. | A few mouth ulcers.
    onset: Four or five days. | Less than a week.
  lumps:
    answer: My glands are up in my neck, and in my armpits and groin too. | Glands in the neck, armpits and groin.
    onset: About five days. | Several days.
  diarrhoea:
    answer: My motions have been loose, two or three times a day. No blood. | Loose, a few times a day.
    onset: Four days. | Since the weekend.
  bowel-habit:
    answer: My bowels have been loose, two or three times a day. | Rather loose.
    onset: About four days. | A few days.
  night-sweats:
    answer: I've been sweating at night. I changed the sheets twice. | Yes, quite heavy sweats.
    onset: This past week. | A week.
  sweating:
    answer: I sweat a good deal, mostly at night. | Mainly at night.
    onset: For a week. | About a week.
  muscle-aches:
    answer: I ache all over, like flu. | Everything aches.
    onset: From the start. | Nine days.
  joint-pain:
    answer: My joints ache a little. None is swollen. | A general ache.
    onset: About a week. | With the rest of it.
  headache:
    answer: I have a dull headache behind the eyes. | A mild headache.
    onset: A week. | Most of the week.
  fatigue:
    answer: I'm exhausted. | Very tired.
    onset: Nine or ten days. | Since this began.
  weight-change:
    answer: I've lost about two kilos. | A couple of kilos off.
    onset: Just in this illness. | In the past week or so.
  appetite:
    answer: I've little appetite. | I'm off my food.
    onset: A week. | Since I fell ill.
  swallowing:
    answer: Swallowing is sore, but I can eat and drink. | Uncomfortable, no more.
    onset: A week. | With the throat.
answers:
  complaint: I've a sore throat and I feel as though I have flu. | A sore throat, and I feel fluey.
  tell-more: It's dragging on, that's all. I wouldn't normally come. | I'd have expected it to go by now.
  ideas: Flu, presumably. I hope that's all. | A virus, I imagine.
  concerns: There is something on my mind. This is confidential, isn't it? It's to do with my private life. | Something personal. I'd want it kept between us.
  expectations: Antibiotics, and perhaps a blood test. To be safe. | I wouldn't mind some blood tests.
  impact: I've had to hand over two clients. | I'm struggling at work.
  cough: No cough, and no cold either. | No cough or cold.
  runny-nose: No cough or runny nose. | My nose is clear, and there's no cough.
  breathlessness: My breathing's fine. | I'm not breathless.
  neck-stiffness: My neck isn't stiff. | It moves normally.
  photophobia: Light doesn't bother me. | No trouble with light.
  itch: Nothing itches. | No itch.
  genital-symptoms: No sores or discharge, front or back. I have looked. | Nothing down there.
  sleep: I'm sleeping badly with the temperature. | Not well.
  anxiety: I've been rather on edge this week. It isn't like me. | A little worried, lately.
  stress: My divorce came through last year. Otherwise just work. | The divorce, last year.
  sexual-history: This stays between us? About a month ago I had anal sex with a man I met online, without a condom. I was the receiving partner, and there's been nobody since. | One man, a month ago, without a condom. Nobody since.
  contraception: I usually use protection. A month ago I had sex with a new man without a condom. | Once, last month, it was without a condom.
  sti-history: I had a full sexual health screen six months ago, and it was all negative. I've never taken PrEP. | My screen six months ago was all negative.
  previous-care: I've seen nobody about this. I had a sexual health screen six months ago, all negative. | Only a screen six months ago, all negative.
  blood-exposure: No tattoos or transfusions, and I've never injected anything. | I've never injected, or had a transfusion.
  recreational-drugs: I don't take drugs, and I've never injected. | No. I've never injected anything.
  sick-contacts: Nobody I know of is ill. | Not that I'm aware.
  medical-history: I have no medical conditions. | Nothing of note.
  surgery: I've had no operations. | None.
  medication: I take no medicines. | Nothing prescribed.
  supplements: Only Lemsip, this week. | Just Lemsip.
  antibiotics: I've had no antibiotics. | No antibiotics.
  allergies: I have no allergies. | None.
  family-history: My father has angina. | Only my father's heart.
  smoking: I don't smoke. | Never have.
  alcohol: I drink about a bottle and a half of wine a week. | Some wine at weekends.
  occupation: I'm an accountant. | I work in accountancy.
  living-situation: I live alone, since my divorce. | On my own.
  support: I have a sister I trust. I don't tell people much. | My sister, I suppose.
  travel: I haven't been abroad for a year. | No travel.
  diet: I eat reasonably well. | An ordinary diet.
  immunisation: I had the childhood jabs, measles included. Never hepatitis. | Just the childhood ones.
  driving: I drive. | Yes, I have a car.
  prevention: I've never taken PrEP, or anything afterwards. | No, nothing of that kind.
findings:
  exposure:
    label: Condomless anal sex with a new partner a month ago
    weight: 3
    topics: [sexual-history, contraception]
    tells: [without a condom]
    why: The illness follows exposure by two to four weeks, and patients rarely raise it unasked.
    question: Can I ask about your recent sexual partners?
    nudge: Assure him of confidentiality and take a sexual history.
    direction: An unexplained feverish illness needs a full account of exposures.
  rash:
    label: Non-itchy rash on the trunk
    weight: 3
    topics: [rash]
    tells: [blotches]
    why: A rash is uncommon in glandular fever unless amoxicillin has been given.
    question: Have you noticed a rash?
    nudge: Ask about his skin.
    direction: What lies under his shirt may separate similar infections.
  ulcers:
    label: Painful mouth ulcers
    weight: 2
    topics: [mouth]
    tells: [ulcers]
    why: Mucosal ulcers are among the most specific features.
    question: Have you had any ulcers in your mouth?
    nudge: Ask about the rest of his mouth.
    direction: Few causes of a sore throat break the lining of the mouth.
  nodes:
    label: Swollen glands in several areas
    weight: 2
    topics: [lumps]
    tells: [armpits]
    why: Generalised lymphadenopathy means a systemic infection.
    question: Have you noticed any swollen glands?
    nudge: Find out whether he has felt any lumps.
    direction: Their spread shows whether this is more than a throat problem.
  fever:
    label: Daily high fever
    weight: 1
    topics: [fever]
    tells: [up to 39]
    why: Influenza rarely keeps a fever going beyond five days.
    question: Have you had a fever?
    nudge: Ask what his temperature has been doing.
    direction: Its height and persistence test his own explanation.
  diarrhoea:
    label: Loose stools
    weight: 1
    topics: [diarrhoea, bowel-habit]
    tells: [loose]
    why: The virus infects the gut's lymphoid tissue early.
    question: Have you had any diarrhoea?
    nudge: Include his bowels in your review of systems.
    direction: Each further system involved argues against a simple throat infection.
  no-coryza:
    label: No cough or coryza
    weight: 1
    topics: [cough, runny-nose]
    tells: [no cough]
    why: Flu without respiratory symptoms is probably not flu.
    question: Have you had a cough?
    nudge: He calls it flu. Check for the chest and nose symptoms that would go with that.
    direction: A patient's label needs testing.
  last-screen:
    label: Negative sexual health screen six months ago
    weight: 1
    topics: [sti-history, previous-care]
    tells: [all negative]
    why: A recent negative test dates the infection and limits who needs tracing.
    question: Have you ever been tested for sexually transmitted infections?
    nudge: Ask about any earlier tests or screening.
    direction: An old result gives a baseline for a new one.
examination:
  general: {finding: Flushed and tired. No jaundice or wasting.}
  ent:
    finding: A red pharynx with no exudate or tonsillar swelling. Four shallow, sharply edged ulcers on the palate and inner cheeks. No thrush. Uvula central.
    required: Ulcers without exudate point away from streptococcus and glandular fever.
    nudge: Look at the whole mouth as well as the tonsils.
  lymph-nodes:
    finding: Mobile, slightly tender nodes of 1 to 1.5 cm in the cervical, occipital, axillary and inguinal groups.
    required: It shows that the illness is generalised.
    nudge: Palpate every node group.
  skin:
    finding: A symmetrical, blanching, pink maculopapular rash on the upper trunk and face. Palms and soles clear. No purpura or needle marks.
    required: The rash is a major clue, and must be shown to blanch.
    nudge: In any unexplained fever, look at the skin under the shirt.
  neck: {finding: "Small, mobile nodes on both sides. Thyroid not enlarged."}
values: {white-cells: 3.4, neutrophils: 2.1, lymphocytes: 0.8, platelets: 118, alt: 72, crp: 18}
tests:
  hiv-test:
    essential: A combined antigen and antibody test detects most infections at this stage.
    alternatives: [hiv-viral-load]
    nudge: Offer the blood-borne virus test that anyone with this kind of illness should have.
    report: Reactive. p24 antigen detected, with antibody not yet detected. A second sample is requested for confirmation.
  fbc:
    essential: Low lymphocytes and platelets fit, where glandular fever would raise the lymphocytes.
    nudge: Look at his white cell differential and platelets.
  syphilis-serology:
    essential: Secondary syphilis causes the same rash, ulcers and nodes, and may coexist.
    alternatives: [sti-screen]
    nudge: A treatable bacterial mimic can be excluded by serology.
  hiv-viral-load: {reasonable: It confirms infection before antibodies appear., report: "HIV-1 RNA 2,400,000 copies/mL."}
  flow-cytometry: {reasonable: The clinic will want a baseline CD4 count., report: CD4 count 340 cells/µL with a reversed CD4 to CD8 ratio. No clonal population.}
  blood-film: {reasonable: Two cell lines are low., report: A few reactive lymphocytes and mildly reduced platelets. No blasts.}
  lymph-node-biopsy: {inappropriate: Blood tests explain nodes that have been up for five days., report: Reactive follicular hyperplasia.}
  ct-staging: {inappropriate: This is an acute infection., report: Mildly enlarged nodes in the neck and in both axillae and groins. No mass.}
  ultrasound-neck: {inappropriate: Nodes that have been up for five days in a fever need no imaging., report: Several mildly enlarged nodes with preserved hila. The thyroid is normal.}
reasonableTests: [ebv-test, cmv-serology, hepatitis-serology, sti-screen, throat-swab, respiratory-virus-swab, blood-cultures, stool-culture, viral-skin-swab, chest-xray, asot, igra, ldh, ast, ggt]
diagnosis:
  title: HIV seroconversion illness
  code: B20
  synonyms: [HIV, acute HIV, primary HIV infection, acute HIV infection, HIV seroconversion, seroconversion illness, acute retroviral syndrome, human immunodeficiency virus]
  giveaways: [AIDS, retroviral, antiretroviral, seroconversion]
  for:
    finding.exposure: Exposure three weeks before the illness
    finding.rash: Truncal rash
    finding.ulcers: Mouth ulcers
    test.hiv-test: p24 antigen detected
rivals:
  - title: Glandular fever
    for: {finding.nodes: Sore throat with widespread nodes}
    against: {finding.ulcers: Ulcers rather than exudate, test.fbc: Low lymphocytes}
  - title: Secondary syphilis
    for: {finding.exposure: Sexual exposure, finding.rash: Rash with ulcers}
    against: {exam.skin: Palms and soles spared, test.syphilis-serology: Negative serology}
  - title: Influenza
    for: {finding.fever: Fever and aches}
    against: {finding.no-coryza: No respiratory symptoms, finding.rash: Rash}
management:
  actions:
    refer: {label: Refer urgently to the HIV service, weight: 3, wordings: [HIV clinic, HIV specialist, HIV team, sexual health clinic, GUM, infectious diseases]}
    art: {label: Start antiretroviral therapy promptly, weight: 3, wordings: [antiretroviral, ART, HAART, ARVs, dolutegravir, Biktarvy]}
    confirm: {label: Confirm on a second sample with viral load and CD4 count, weight: 2, wordings: [viral load, CD4, confirmatory test, second sample, repeat HIV test]}
    partners: {label: Arrange partner notification, weight: 2, wordings: [partner notification, contact tracing, notify partners, inform partners]}
    transmission: {label: Explain that he is very infectious until treated, weight: 2, wordings: [condoms, safe sex, safer sex, abstain from sex, avoid sex]}
    screen: {label: Screen for other infections and vaccinate, weight: 1, wordings: [STI screen, syphilis, hepatitis B, hepatitis screen]}
    support: {label: Break the news with care and offer support, weight: 1, wordings: [counselling, peer support, psychological support, confidentiality, normal life expectancy]}
  harmful:
    amoxicillin: {label: Treating it as bacterial tonsillitis, penalty: 1, why: It cannot help and confuses the rash., wordings: [amoxicillin, phenoxymethylpenicillin, penicillin V]}
  modelPlan: Tell him in person, stressing confidentiality and a normal life expectancy on treatment, and offer peer support. Telephone the HIV clinic today so that antiretroviral therapy starts within days. Send a second sample with viral load, CD4 count and resistance testing. Full STI screen and hepatitis B vaccination. Advise safer sex with condoms until undetectable. Partner notification through the clinic.
hints:
  thinking:
    - {needs: [], leadsTo: finding.rash, text: Decide whether this is a throat illness or a whole-body one. The skin is a good place to start.}
    - {needs: [finding.rash], leadsTo: finding.ulcers, text: "A sore throat with a rash at 41 is unusual. Ask whether the lining of his mouth is affected too."}
    - {needs: [finding.rash, finding.nodes], leadsTo: finding.exposure, text: This looks like a first encounter with a systemic infection. Ask privately how he might have met one in the past few weeks.}
    - {needs: [finding.exposure], leadsTo: test.hiv-test, text: Count the weeks from that encounter to the fever. Choose a test that finds antigen as well as antibody.}
  historyDone: Three weeks passed between one encounter and an illness of skin, mouth, nodes and gut. Think what incubates for that long.
  examinationDone: Nodes everywhere mean a general infection. Ask which one brings ulcers and a rash rather than exudate.
  investigationsDone: Antigen without antibody tells you how recent this is.
teaching: Offer an HIV test to anyone with a glandular fever-like illness, whatever you assume about their risk. Rash and mouth ulcers are the best clues. A combined antigen and antibody test can be negative very early, so request a viral load if suspicion is high. People are most infectious at this stage, and prompt treatment gives a normal life expectancy and prevents sexual transmission.

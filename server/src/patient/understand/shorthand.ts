function table(entries: string): ReadonlyMap<string, string> {
  return new Map(
    entries
      .trim()
      .split(/\s*[;\n]\s*/)
      .flatMap((entry) => {
        const [forms = '', meaning = ''] = entry.split(' = ');
        return forms.split(' ').map((form) => [form, meaning] as const);
      }),
  );
}

/** Clinical abbreviations, jargon and text-speak, in words that the encoder knows well. */
export const SHORTHAND = table(`
  u = you; ur = your; r = are; yr yrs = years; pls plz = please; b4 = before; abt = about
  wat wot = what; wen = when; hv hav = have; gd = good; atm = at the moment; rn = right now
  ppl = people; sum1 = someone; any1 = anyone; smth sth = something; anyth = anything
  bc coz cos cuz = because; gonna = going to; wanna = want to; ya = you; wk wks = weeks
  hr hrs = hours; mins = minutes; mth mths = months; prev = previous; probs = problems
  w/ = with; w/o = without; & + = and; h/o = history of; c/o = complaining of; d/c = discharge
  dont = don't; doesnt = doesn't; didnt = didn't; havent = haven't; hasnt = hasn't
  isnt = isn't; cant = can't; whats = what's; hows = how's; wheres = where's; whos = who's
  thats = that's; im = i'm; ive = i've; youve = you've; youre = you're

  hx = history; sx = symptoms; dx = diagnosis; tx = treatment; rx = medication; ix = tests
  pmh pmhx = past medical history; psh pshx = past surgical history; dh dhx = regular medication
  fh fhx fmhx famhx = family history; fam = family; shx = social history; dob = date of birth
  hpc hpi = tell me more about the problem; nkda nka = any drug allergies; otc = over the counter
  abx = antibiotics; ocp cocp = contraceptive pill; doac noac doacs = blood thinners
  imms vax vacc vaccs = vaccinations; utd = up to date; etoh = alcohol; cigs ciggies = cigarettes
  ivdu ivda = injecting drug use; adl adls = daily activities; tob = tobacco; occ = occupation

  sob dib = shortness of breath; soboe sobe = shortness of breath on exertion
  dyspnoea dyspnea = shortness of breath; cp = chest pain; palps = palpitations
  pnd = waking at night gasping for breath; loc = loss of consciousness; abdo abd = abdominal
  n/v n&v n+v = nausea or vomiting; d&v d+v d/v = diarrhoea or vomiting; h/a = headache
  n/v/d = nausea, vomiting or diarrhoea; f/c = fever or chills; wt = weight; temp = temperature
  lmp = last period; imb = bleeding between periods; pcb = bleeding after sex
  pmb = bleeding after the menopause; pv = vaginal; pr = rectal; luts = urinary symptoms
  brbpr haematochezia hematochezia = rectal bleeding; melena melaena = black stools
  bm bms = bowel movements; cibh = change in bowel habit; gord gerd = acid reflux
  ruq luq rif lif rlq llq = abdominal; uti utis = urine infection; urti lrti = recent infection
  htn = high blood pressure; bp = blood pressure; dm t1dm t2dm = diabetes; chol = cholesterol
  mi = heart attack; ihd cad cvd = heart disease; chf ccf = heart failure; cva tia = stroke
  af afib = atrial fibrillation; vte = blood clots; ckd = kidney disease; dsh = self-harm
  si = suicidal thoughts; preg = pregnant; freq = frequency; msk = joint or muscle
  odynophagia = pain on swallowing; otalgia = ear pain; otorrhoea otorrhea = ear discharge
  rhinorrhoea rhinorrhea coryza = runny nose; arthralgia arthralgias = joint pain
  myalgias = muscle aches; dysphonia = hoarse voice; dysarthria dysphasia = slurred speech
  paresthesia paresthesias = tingling; ataxia = unsteadiness; presyncope = light-headedness
  menorrhagia = heavy periods; dysmenorrhoea dysmenorrhea = painful periods
  amenorrhoea amenorrhea = missed periods; dyspareunia = pain during sex; icterus = jaundice
  steatorrhoea steatorrhea = greasy stools; oliguria anuria = passing little urine
  alopecia = hair loss; urticaria = hives; phonophobia = sensitivity to noise
`);

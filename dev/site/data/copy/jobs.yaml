# Jobs. The employers are invented.

categories:
  hospitality:
    facts:
      employer: (Alder|Juniper|Harbor|Linden|Foxglove|Copper|Larkspur|Old Mill|Bluebird|Northgate) (Kitchen|Café|Tavern|Bistro)
      employment: (full-time|full-time|part-time)
      remote: no
    titles: &jobTitles
      - <name>, <hourlyPay>/hr
      - <name> at <employer>
      - <name> wanted, <employment>
      - <employer> is hiring - <name>
      - <employment> <name> in <place>
    outlines: &jobOutlines
      - item, employer, pay / item, wanted, perks / remote <remote>, apply
      - employer, item, item / pay, perks, remote <remote> / apply
      - item, wanted, pay, perks / employer, apply
    items:
      - name: (line|prep|brunch) cook
        facts: { hourlyPay: $20..27 }
        says:
          - Short seasonal menu, everything made from scratch.
          - About (90|120|150|200) covers on a busy day.
      - name: barista
        facts: { hourlyPay: $17..22 }
        says:
          - Opening shifts, so you're done by (noon|two).
          - We'll teach the latte art if you bring the good mood.
      - name: (server|bartender)
        facts: { hourlyPay: $16..20 }
        says:
          - Tips are pooled and paid weekly.
          - You'll need to work (Fridays|at least one weekend night).
      - name: (baker|pastry cook)
        facts: { hourlyPay: $21..28 }
        says:
          - Starts at 3..5 am, with first pick of the croissants.
          - Sourdough and laminated doughs, mixed by hand.
      - name: dishwasher
        facts: { hourlyPay: $17..20 }
        says:
          - No experience needed, and a hot meal every shift.
          - Two of our cooks started in this job.

  trades:
    facts:
      employer: (Alder|Juniper|Harbor|Linden|Foxglove|Copper|Larkspur|Old Mill|Bluebird|Northgate) (Builders|Works|Mechanical|Contracting)
      employment: (full-time|full-time|part-time|contract)
      remote: no
    titles: *jobTitles
    outlines: *jobOutlines
    items:
      - name: (finish|framing|lead) carpenter
        facts: { hourlyPay: $32..48 }
        says:
          - Residential remodels, mostly older homes.
          - Bring hand tools, we supply the rest.
      - name: (journeyman|service) electrician
        facts: { hourlyPay: $38..56 }
        says:
          - Panel upgrades, EV chargers and service calls.
          - Current certification required, van provided.
      - name: (plumber|HVAC technician)
        facts: { hourlyPay: $34..52 }
        says:
          - On call one week in (five|six).
          - No sales quotas. We fix what's broken.
      - name: (MIG|TIG) welder
        facts: { hourlyPay: $27..40 }
        says:
          - Railings, stairs and one-off architectural work.
          - Expect a weld test at the interview.
      - name: (fleet|diesel) mechanic
        facts: { hourlyPay: $30..44 }
        says:
          - Keep our 12..40 trucks on the road.
          - Clean, heated shop and a tool allowance.

  office:
    facts:
      employer: (Alder|Juniper|Harbor|Linden|Foxglove|Copper|Larkspur|Old Mill|Bluebird|Northgate) (Partners|Insurance|Property Group|Legal)
      employment: (full-time|full-time|part-time|contract)
      remote: (yes|no|no)
    titles: *jobTitles
    outlines: *jobOutlines
    items:
      - name: (office manager|administrative assistant)
        facts: { hourlyPay: $24..34 }
        says:
          - Calendars, vendors and whatever else the day brings.
          - You write a clear e-mail and like a tidy spreadsheet.
      - name: (bookkeeper|payroll clerk)
        facts: { hourlyPay: $27..38 }
        says:
          - Payables, receivables and the month-end close.
          - 2..4 years of QuickBooks, please.
      - name: (scheduler|intake coordinator)
        facts: { hourlyPay: $20..26 }
        says:
          - You are the first voice our clients hear.
          - Around 30..60 calls a day, none of them cold.
      - name: paralegal
        facts: { hourlyPay: $31..45 }
        says:
          - Drafting, e-filing and keeping three attorneys on time.
          - Mostly (estate|employment|tenant) matters.

  retail:
    facts:
      employer: (Alder|Juniper|Harbor|Linden|Foxglove|Copper|Larkspur|Old Mill|Bluebird|Northgate) (Books|Hardware|Market|Outfitters)
      employment: (full-time|full-time|part-time)
      remote: no
    titles: *jobTitles
    outlines: *jobOutlines
    items:
      - name: (sales associate|cashier)
        facts: { hourlyPay: $17..21 }
        says:
          - Help people find what they came for.
          - Schedules are posted three weeks ahead.
      - name: (assistant|store) manager
        facts: { hourlyPay: $24..32 }
        says:
          - Open, close and lead a crew of 5..14.
          - You'll have a real say in what we stock.
      - name: customer service rep
        facts: { hourlyPay: $19..25 }
        says:
          - Orders and returns, by phone and at the counter.
          - No scripts. A second language is a plus.

  education:
    facts:
      employer: (Alder|Juniper|Harbor|Linden|Foxglove|Copper|Larkspur|Old Mill|Bluebird|Northgate) (School|Academy|Learning Center)
      employment: (full-time|full-time|part-time|contract)
      remote: no
    titles: *jobTitles
    outlines: *jobOutlines
    items:
      - name: (preschool|substitute) teacher
        facts: { hourlyPay: $23..33 }
        says:
          - Classes of 10..18, always with a second adult.
          - Planning time is paid.
      - name: (math|reading|science) tutor
        facts: { hourlyPay: $28..45 }
        says:
          - Small groups on weekday afternoons.
          - We provide the materials and the students.
      - name: after-school (leader|coach)
        facts: { hourlyPay: $19..25 }
        says:
          - Homework, snack, then outside until six.
          - We cover the background check.

  healthcare:
    facts:
      employer: (Alder|Juniper|Harbor|Linden|Foxglove|Copper|Larkspur|Old Mill|Bluebird|Northgate) (Clinic|Health|Family Care)
      employment: (full-time|full-time|part-time|contract)
      remote: no
    titles: *jobTitles
    outlines: *jobOutlines
    items:
      - name: (registered nurse|clinic RN)
        facts: { hourlyPay: $46..68 }
        says:
          - Outpatient only, no nights or holidays.
          - Active license and BLS required.
      - name: (medical|dental) assistant
        facts: { hourlyPay: $22..31 }
        says:
          - Room patients, take histories and keep the day moving.
          - New graduates are welcome.
      - name: (caregiver|home health aide)
        facts: { hourlyPay: $19..26 }
        says:
          - The same two or three clients each week.
          - Mileage and travel time are paid.

  software:
    facts:
      employer: (Alder|Juniper|Harbor|Linden|Foxglove|Copper|Larkspur|Old Mill|Bluebird|Northgate) (Labs|Systems|Software)
      employment: (full-time|full-time|part-time|contract)
      remote: (yes|yes|no)
    titles: *jobTitles
    outlines: *jobOutlines
    items:
      - name: (backend|mobile|full-stack) engineer
        facts: { hourlyPay: $60..98 }
        says:
          - TypeScript and PostgreSQL, released daily.
          - One interview and a short paid exercise.
      - name: (QA analyst|test engineer)
        facts: { hourlyPay: $38..58 }
        says:
          - You enjoy finding the case nobody thought of.
          - Half exploratory testing, half automation.
      - name: IT support (technician|specialist)
        facts: { hourlyPay: $27..40 }
        says:
          - Laptops, accounts and Wi-Fi for 40..160 people.
          - Patience matters more than certificates.

pools:
  employer:
    - <employer> has been in <place> for 4..35 years.
    - We're <employer>, a team of 6..40.
    - <employer> is (growing|opening a second location) and needs one more.
    - Most people at <employer> have stayed over 3..8 years.
  pay:
    - <employment>, <hourlyPay> an hour.
    - Pay starts at <hourlyPay>/hr, reviewed after (90 days|six months).
    - This is a <employment> role at <hourlyPay> per hour.
  wanted:
    - We want someone who (shows up on time|stays calm when it's busy) and (asks questions|takes pride in the work).
    - Attitude counts for more than a long résumé.
    - You should be (comfortable|happy) working without (supervision|much direction).
    - (Two|Three) references, please.
  perks:
    - Paid (sick leave|time off) from the first day.
    - (Transit pass|Parking) is on us.
    - Training is paid, and we promote from within.
    - Steady hours (all year|you can plan around).
    - There is a (yearly|holiday) bonus.
  remote yes:
    - Remote, with a team day each (month|quarter).
    - Work from home if you prefer.
  remote no:
    - The job is on site in <place>.
    - In person, (close to transit|with easy parking).
  apply:
    - Reply with a résumé and (your availability|a few lines about yourself).
    - No cover letter needed, just tell us where you've worked.
    - Interviews are (this|next) week.
    - We answer every application within 2..7 days.
    - No recruiters, please.

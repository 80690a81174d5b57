# Sentences that any seller might write.

pools:
  wear like new:
    - (Used|Taken out) (twice|a handful of times|for about a month), and it shows no wear at all.
    - Not a mark on it(| that I can find).
    - Bought (in the spring|last fall|3..8 months ago) and (barely|hardly) used.
    - You would take it for new.
    - (Still have|Comes with) the receipt, (basically|practically) new.
  wear excellent:
    - (Very|Really) well (cared for|looked after).
    - One (tiny|faint) (mark|scuff) on the (back|side|underside) that you have to (look|hunt) for.
    - (Excellent|Great) shape after 2..4 years of (light|careful) use.
    - No damage, no repairs(|, no surprises).
    - Looks (even |)better in person than in my (photos|pictures).
  wear good:
    - (Normal|Some|Light) wear (for its age|from regular use), nothing (serious|that matters).
    - A few (scuffs|marks|small scratches), which I tried to show in the (photos|pictures).
    - Had it 3..8 years and it has plenty (left|of life in it).
    - Not perfect, but (clean and solid|honest|far from worn out).
    - Good used condition(| overall).
  wear fair:
    - (Well used|Definitely used) and priced (to match|accordingly).
    - Has its share of (scratches|dings|scuffs) but does the job.
    - Could use (a good cleaning|an afternoon of TLC).
    - Cosmetically (rough|tired), sold as is.
    - Please look (closely|carefully) at the wear before you (drive over|write).
  reason:
    - (Moving|Relocating) (overseas|across the country|out of town) (next month|in 2..6 weeks) and can't take it.
    - (Selling|Letting it go) because (we need the space|I upgraded|it isn't getting used).
    - (Clearing|Cleaning) out (the garage|a storage unit|the spare room|the basement).
    - Selling for my (dad|mother|sister|neighbor|uncle), who (doesn't do computers|has moved away|is downsizing).
    - (Baby|Twins|New roommate) on the way, so something has to go.
    - We (combined households|moved in together) and ended up with two.
    - I (hate|am sad) to (see it go|part with it), but (tuition is due|the new place is tiny|I promised).
    - (Downsizing|Simplifying) after 8..30 years in the same (house|place).
    - The last buyer (never showed|backed out), so it is available again.
    - It deserves (someone|an owner) who will (actually use|appreciate) it.
    - My lease (is up|ends) on the (15th|20th|28th|30th).
    - Only selling to (fund the next project|pay for a trip|make room).
  meet:
    - (Pick up|Pickup|Collect) in <place>, (weekday evenings|weekends|most mornings|any day after 3..6).
    - I'm in <place> near the (library|high school|post office|park|station|hospital).
    - (Happy to|Can|Will) meet (halfway|somewhere public|near my work) (if that helps|within reason).
    - (Come see it|Have a look) (Saturday|Sunday|Friday|any evening), just give me (an hour's|a day's) notice.
    - I work from home, so (most times are fine|timing is flexible).
    - (Around|Home) all (weekend|week) (except|apart from) (Sunday morning|Saturday night|lunchtime).
    - Easy parking (out front|in the driveway|in the alley).
    - Best time to catch me is (before 8..11 am|after 4..7 pm).
  terms:
    - Cash (only|preferred|in person), (please|thanks).
    - Price is (firm|fair and firm|a little flexible|negotiable in person).
    - If (the ad is up|you can read this), it's (still available|not sold).
    - (Reasonable|Sensible|Serious) offers (welcome|considered), (lowballs ignored|no trades).
    - First (come, first served|to show up gets it), no holds.
    - (Tell me|Say) when you can come and I'll (answer|get back to you) (the same day|tonight|quickly).
    - No (shipping|checks), no (codes|deposits), no (games|nonsense).
    - (Message|Write|E-mail) with any questions(, more photos on request|, I answer fast|).
    - Thanks for (looking|reading)(.|!)
    - Will knock a (bit|little) off if you (come|take it) (today|by Friday|this weekend).

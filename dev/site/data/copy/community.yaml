# Community notices.

categories:
  activities:
    facts: &meetingFacts
      day: (Monday|Tuesday|Wednesday|Thursday|Saturday|Sunday)
    titles: &meetingTitles
      - <name>, <day>s
      - <name> in <place>
      - <place> <name>, (all welcome|newcomers welcome)
    outlines: &meetingOutlines
      - item, gathering, item / welcome, joining
      - item, welcome, gathering, joining
    items:
      - name: (book club|mystery readers|poetry circle)
        picture: books
        says:
          - Finishing the book is encouraged but not checked.
          - We take turns choosing.
      - name: (easy|social|sunrise) bike ride
        picture: bicycle
        says:
          - 10..25 miles at talking pace, ending at a bakery.
          - Nobody gets left behind.
      - name: (tennis doubles|tennis ladder)
        picture: racket
        says:
          - We're rusty intermediates who keep score loosely.
          - Public courts, and we bring the balls.
      - name: (walking|hiking|birding) group
        picture: boots
        says:
          - 3..7 miles, rain or shine.
          - Dogs on leads are welcome.

  volunteers:
    facts: *meetingFacts
    titles: *meetingTitles
    outlines: *meetingOutlines
    items:
      - name: food (bank|pantry) helpers
        picture: boxes
        says:
          - We pack groceries for 120..400 households.
          - There are sitting jobs as well as lifting ones.
      - name: (creek|park|trail) clean-up
        picture: plant
        says:
          - Gloves and grabbers are provided.
          - Last time we filled 14..60 bags.
      - name: shelter dog walkers
        picture: dog
        says:
          - One hour of training, then pick a leash.
          - The old dogs need you most.

  musicians:
    facts: *meetingFacts
    titles: *meetingTitles
    outlines: *meetingOutlines
    items:
      - name: (blues|jazz|bluegrass) jam
        picture: guitar
        says:
          - Call a tune or just sit in.
          - Amps and a small PA are there already.
      - name: (drum circle|samba band)
        picture: drum
        says:
          - Spare drums for anyone without one.
          - We play two street fairs a year.
      - name: (community orchestra|string players)
        picture: violin
        says:
          - No audition, and we badly need violas.
          - This term it's (Dvořák|Haydn|Sibelius).

  lost-found:
    facts:
      day: (Monday|Tuesday|Wednesday|Thursday|Saturday|Sunday)
      spot: (library|playground|station|post office|farmers market|high school)
    titles:
      - <name> near the <spot>
      - <name>, <place>
      - <name> on <day>
    outlines:
      - item, whereabouts, item, plea
      - whereabouts, item, item, plea
    items:
      - name: Lost (orange|ginger) cat
        picture: cat
        says:
          - Answers to (Biscuit|Mango|Toast|Pumpkin) when he feels like it.
          - He is 2..14 years old and shy, so please check your (shed|garage).
      - name: Found (brown|friendly|small) dog
        picture: dog
        says:
          - (Red|Blue|Green) collar, no tags and no chip.
          - She is safe with us and eating well.
      - name: Found (wristwatch|old watch)
        picture: watch
        says:
          - Tell me what's engraved on the back and it's yours.
          - It was lying (under a bench|by the curb|in the grass).
      - name: Lost (camera|film camera)
        picture: camera
        says:
          - The pictures matter far more than the camera.
          - $(40|60|100) reward, no questions asked.

pools:
  gathering:
    - We meet (every|every other) <day> at (9 am|10 am|5 pm|6 pm).
    - Next one is this <day> in <place>.
    - Usually 5..20 of us turn up on a <day>.
  welcome:
    - (Beginners|Newcomers) are (very|always) welcome.
    - Ages run from 18..27 to 62..84.
    - It costs nothing(| and there's no commitment).
    - Going strong for 2..15 years.
  joining:
    - Write for the exact spot.
    - Just turn up, or (message|write) first if you're shy.
    - Reply and I'll add you to the reminder list.
    - Bring a friend(| and some water).
  whereabouts:
    - This was <day> (morning|afternoon|evening), near the <place> <spot>.
    - By the <spot> in <place>, around 2..9 pm on <day>.
  plea:
    - Please (write|get in touch) at any hour.
    - (Pass this on|Mention it) to your neighbors.
    - I've also put up (flyers|a notice) nearby.
    - Thank you for (reading|keeping an eye out).

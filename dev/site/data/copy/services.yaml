# Services and gigs.

categories:
  moving:
    titles: &serviceTitles
      - <place> <name>, (fair rates|references|openings this week)
      - <name> in <place>
      - <name> - 5..28 years' experience
      - (Reliable|Local|Friendly) <name>, <place> area
    outlines: &serviceOutlines
      - item, item, standing / rates, booking
      - item, standing, rates / standing, booking
    items:
      - name: (movers with truck|apartment movers|piano movers)
        picture: truck
        says:
          - Blankets, dollies and wardrobe boxes included.
          - No extra charge for stairs.
      - name: (junk hauling|dump runs|garage clean-outs)
        picture: pickup
        says:
          - We donate or recycle whatever we can.
          - We sweep up before we leave.

  home-repair:
    titles: *serviceTitles
    outlines: *serviceOutlines
    items:
      - name: (handyman|home repairs)
        picture: toolbox
        says:
          - Doors, drywall, faucets and flat-pack furniture.
          - Hand me the list you've been putting off.
      - name: (interior|exterior) painting
        picture: ladder
        says:
          - Careful prep, straight lines, two coats.
          - Most rooms are done in a day.
      - name: (garden care|tree pruning|yard clean-up)
        picture: plant
        says:
          - Hand tools, no leaf blowers.
          - One visit, or every other week.
      - name: (house|move-out) cleaning
        says:
          - We bring our own unscented supplies.
          - The same two people come each time.

  lessons:
    titles: *serviceTitles
    outlines: *serviceOutlines
    items:
      - name: (piano|keyboard) lessons
        picture: piano
        says:
          - Ages six to ninety, at your home or mine.
          - Learn the songs you actually like.
      - name: (guitar|bass) lessons
        picture: guitar
        says:
          - You'll play a whole song in the first month.
          - I have a spare instrument to lend.
      - name: (algebra|calculus|chemistry|Spanish) tutoring
        picture: books
        says:
          - Former classroom teacher, endlessly patient.
          - At the library or online.

  pet-care:
    titles: *serviceTitles
    outlines: *serviceOutlines
    items:
      - name: dog (walking|boarding)
        picture: dog
        says:
          - Never more than four dogs at once.
          - You get a photo from every outing.
      - name: cat sitting
        picture: cat
        says:
          - Food, litter, play, and the mail brought in.
          - Comfortable with pills and shy cats.

  labor:
    facts: &gigFacts
      day: (Monday|Tuesday|Thursday|Friday|Saturday|Sunday)
    titles: &gigTitles
      - <name>, <fee>
      - <name> needed <day>
      - <day> - <name> in <place>
    outlines: &gigOutlines
      - item, item, fee / wanted, gig reply
      - item, fee, wanted, gig reply
    items:
      - name: (moving help|help loading a truck)
        facts: { fee: $(90|120|150) }
        says:
          - A one-bedroom, all boxed, one flight of stairs.
          - About 3..4 hours of lifting.
      - name: (yard work|help digging a trench|fence painter)
        facts: { fee: $(100|140|180) }
        says:
          - Tools, gloves and lunch provided.
          - We start at 7..9 to beat the sun.

  creative:
    facts: *gigFacts
    titles: *gigTitles
    outlines: *gigOutlines
    items:
      - name: (event|product|headshot) photographer
        facts: { fee: $(250|350|500) }
        says:
          - Two hours of shooting and 20..50 edited pictures.
          - Natural light, nothing stiff.
      - name: (sign painter|illustrator|menu designer)
        facts: { fee: $(200|300|450) }
        says:
          - For a small shop that opens next month.
          - We have a sketch and no talent.

  event-staff:
    facts: *gigFacts
    titles: *gigTitles
    outlines: *gigOutlines
    items:
      - name: (wedding|banquet) servers
        facts: { fee: $(160|200|240) }
        says:
          - Plated dinner for 80..180 guests.
          - Wear black. Dinner is provided.
      - name: (festival|race day|trade show) crew
        facts: { fee: $(140|170|210) }
        says:
          - Set up tables, check people in, pack down.
          - You'll be on your feet most of the day.

pools:
  standing:
    - Working in and around <place> since 2004..2021.
    - Most of my (customers|clients) come by word of mouth.
    - References from your neighbors on request.
    - (On time|Punctual), (tidy|careful) and easy to reach.
    - A small (family|local) business, not an agency.
  rates:
    - From $(35|40|45|55|65|80) an hour, (no minimum|two-hour minimum).
    - You get a firm price before anything starts.
    - (Seniors|Students|Teachers) get (10|15)% off.
    - The first (consultation|conversation) is free.
  booking:
    - Tell me what you need and I'll reply (today|by evening).
    - Now booking (next week|next month), (weekends|evenings) too.
    - Short notice is often possible.
    - Send a message with (two|a few) times that suit you.
  fee:
    - Pays <fee>, (in cash at the end|the same day).
    - <fee> flat for <day>.
    - It's this <day> in <place>, for <fee>.
  gig reply:
    - Reply with (a line about yourself|similar work you've done).
    - Could lead to more work.
    - I'll confirm by (tonight|tomorrow noon).
    - Please answer only if you're sure you can come.

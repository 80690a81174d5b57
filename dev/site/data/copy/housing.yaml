# Housing other than apartments.

categories:
  rooms:
    facts:
      privateBath: (yes|no|no)
      furnished: (yes|no)
      petsAllowed: (yes|no|no)
      mood: (sunny|quiet|large|cozy|bright|upstairs)
    titles:
      - <mood> <name>
      - <mood> <name>, <place>
      - <name>, available (now|the 1st|mid-month)
      - <mood> <name>, utilities included
    outlines:
      - item, housemates, bath <privateBath>, furnished <furnished> / street, pets <petsAllowed>, viewing
      - housemates, item, furnished <furnished>, bath <privateBath> / kitchen, street, viewing
    items:
      - name: room in (3|4|5)BR house
        price: 800
        picture: bed house table
        says:
          - The room is 10..13 by 11..15 feet and looks onto the yard.
          - We have a porch, a vegetable bed and too many mugs.
      - name: (bedroom|room) in shared flat
        price: 950
        picture: bed sofa building
        says:
          - Your room is at the (quiet|far) end of the hall.
          - Common rooms are already set up.
      - name: room near campus
        price: 700
        picture: bed desk cottage
        says:
          - 5..15 minutes to class by bike.
          - Fast internet, and quiet after ten.

  sublets:
    facts:
      furnished: (yes|yes|yes|no)
      petsAllowed: (yes|no|no)
      term: (6-week|2-month|3-month|6-month)
    titles:
      - <term> sublet, <name>
      - <name> in <place>, <term> stay
      - Sublet my <name> (<term>)
    outlines:
      - sublet, item, furnished <furnished> / street, pets <petsAllowed>, viewing
      - item, sublet, kitchen, furnished <furnished> / building, viewing
    items:
      - name: studio
        price: 1200
        picture: bed building
        facts: { bedrooms: 0 }
        says:
          - Compact and very quiet.
          - Rent covers power and internet.
      - name: (1BR|one-bedroom)
        price: 1650
        picture: sofa bed building
        facts: { bedrooms: 1 }
        says:
          - All I ask is that you water the plants.
          - Good light for working from home.
      - name: 2BR cottage
        price: 2300
        picture: cottage sofa bed
        facts: { bedrooms: 2 }
        says:
          - The whole place is yours, garden too.
          - Would suit a visiting family.

  houses:
    facts:
      feature: (a new roof|solar panels|a two-car garage|fruit trees|a finished basement|original woodwork)
    titles:
      - <name> with <feature>
      - <bedrooms>BR <name> in <place>
      - By owner - <name>, <sqft> sq ft
    outlines:
      - item, flat feature, kitchen / street, sale
      - item, item, flat feature / kitchen, street, sale
    items:
      - name: (Craftsman |1920s |)bungalow
        price: 430000
        picture: cottage sofa bed bathtub
        facts: { bedrooms: 2, bathrooms: 1, sqft: 900..1250 }
        says:
          - First time on the market in 18..44 years.
          - Deep front porch and a level lot.
      - name: (ranch|mid-century) home
        price: 560000
        picture: house sofa table bed
        facts: { bedrooms: 3, bathrooms: 2, sqft: 1350..1850 }
        says:
          - All on one level, at the end of a cul-de-sac.
          - Furnace and water heater are 2..6 years old.
      - name: (family|two-story) house
        price: 740000
        picture: cottage table sofa bed bathtub
        facts: { bedrooms: 4, bathrooms: (2.5|3), sqft: 1950..2700 }
        says:
          - We raised (three|four) children here.
          - A downstairs bedroom works for guests.

  premises:
    titles:
      - <name>, <sqft> sq ft
      - <name> in <place>
    outlines:
      - item, item, premises / street, viewing
      - item, premises, street, viewing
    items:
      - name: (Private|Therapy|Window) office
        price: 650
        picture: desk building
        facts: { sqft: 120..260 }
        says:
          - Shared waiting room and kitchenette.
          - Solid door, good soundproofing.
      - name: (Artist studio|Workshop space)
        price: 800
        picture: building table
        facts: { sqft: 300..700 }
        says:
          - North light, concrete floor and a utility sink.
          - Roll-up door at street level.

  parking:
    titles:
      - <name> in <place>
      - <name>, (month to month|available now|24-hour access)
    outlines:
      - item, item, premises, meet
      - item, premises, meet, viewing
    items:
      - name: (Garage|Covered|Gated) parking space
        price: 160
        picture: car
        says:
          - Fits anything up to a mid-size SUV.
          - Not tandem, so come and go as you like.
      - name: Dry storage, 5..10 x 10..15 ft
        price: 95
        picture: boxes
        says:
          - Ground floor, with your own lock.
          - For storage only, not for living or working in.

pools:
  housemates:
    - You'd live with (a nurse|a teacher|a grad student|a baker) and (a carpenter|a librarian|an engineer|a musician).
    - We're (tidy|easygoing), in our (20s|30s|40s), and cook together (on Sundays|now and then).
    - Friendly, but everyone has their own life.
    - Not a party house, though not a monastery either.
  bath yes:
    - You get your own bathroom.
    - Private bath (attached|across the hall).
  bath no:
    - Bathroom is shared with (one other person|two others).
    - Shared bath, cleaned weekly.
  furnished yes:
    - Furnished(, down to the towels| with a bed and desk).
    - Just bring a suitcase.
  furnished no:
    - Comes unfurnished.
    - Bring your own furniture.
  sublet:
    - A <term> sublet while I'm away (for work|on tour|doing fieldwork|with family).
    - The landlord has approved a <term> stay.
    - Dates can move by (a few days|a week) either way.
  sale:
    - Inspection reports are ready to read.
    - Open (Saturday|Sunday) from 1 to 4.
    - Buyers' agents welcome, pre-approval please.
    - Offers will be read as they come.
  premises:
    - Month to month, with (30|60) days' notice.
    - Access (around the clock|from 6 am to 10 pm).
    - (Well lit|Cameras at the entrance) and secure.
    - Discount if you pay (six months|a year) ahead.

# Apartments, and the sentences that other housing shares. Rents are for a middling city.

categories:
  apartments:
    facts:
      laundry: (in unit|in building|in building|none)
      petsAllowed: (yes|no)
      parking: (yes|no)
      mood: (sunny|quiet|bright|remodeled|charming|airy|updated|classic|top-floor|corner)
      feature: (hardwood floors|bay windows|a private deck|high ceilings|a new kitchen|a shared garden|a balcony|big closets|a view|a fireplace)
    titles:
      - <mood> <name> with <feature>
      - <mood> <name> in <place>
      - <name>, <sqft> sq ft, <feature>
      - <place> <name>, available (now|the 1st|mid-month)
      - <mood> <name> near (transit|the park|shops|campus)
      - <name> with <feature>, (open Saturday|just listed|no fee)
      - (First month free|Reduced|Move-in ready) - <mood> <name>
    outlines:
      - item, flat feature, kitchen / laundry <laundry>, parking <parking>, pets <petsAllowed> / street, lease, viewing
      - street, item, flat feature, building / pets <petsAllowed>, laundry <laundry> / lease, viewing
      - building, item, kitchen, flat feature / street, parking <parking> / viewing
      - kitchen, item, flat feature, laundry <laundry>, pets <petsAllowed> / lease, viewing
    items:
      - name: studio
        price: 1250
        picture: building bed bathtub
        facts: { bedrooms: 0, bathrooms: 1, sqft: 340..520 }
        says:
          - A studio with a separate kitchen and a real closet.
          - The main room takes a queen bed and a desk with space to spare.
          - Small, but every inch is used well.
      - name: (junior 1BR|in-law unit)
        price: 1400
        picture: cottage bed bathtub
        facts: { bedrooms: 1, bathrooms: 1, sqft: 420..580 }
        says:
          - Private entrance (at the side|through the garden).
          - Best for one person or a very tidy couple.
          - French doors close off the bedroom.
      - name: (1BR|one-bedroom|1 bed 1 bath)
        price: 1700
        picture: building sofa bed bathtub
        facts: { bedrooms: 1, bathrooms: 1, sqft: 560..780 }
        says:
          - The bedroom faces the (back|courtyard), away from the street.
          - There's a nook that works as an office.
          - (Morning|Afternoon) sun in the living room.
      - name: (loft|1BR loft)
        price: 2050
        picture: sofa building bed
        facts: { bedrooms: 1, bathrooms: (1|1.5), sqft: 750..1050 }
        says:
          - Converted (cannery|warehouse|print shop) with exposed brick.
          - Sleeping mezzanine above an open living area.
          - Windows 9..12 feet tall.
      - name: (2BR/1BA|two-bedroom|2BR flat)
        price: 2200
        picture: house sofa bed bathtub
        facts: { bedrooms: 2, bathrooms: 1, sqft: 780..1020 }
        says:
          - Bedrooms are the same size, so good for sharing.
          - Separate dining room with built-in cabinets.
          - Only one shared wall.
      - name: (2BR/2BA|2 bed 2 bath)
        price: 2600
        picture: building sofa table bed bathtub
        facts: { bedrooms: 2, bathrooms: 2, sqft: 940..1240 }
        says:
          - Bedrooms at opposite ends, each with its own bath.
          - Central heat and double-pane windows.
          - Walk-in closet in the main bedroom.
      - name: (3BR/2BA|three-bedroom|3BR townhouse)
        price: 3200
        picture: cottage sofa table bed bathtub
        facts: { bedrooms: 3, bathrooms: 2, sqft: 1180..1650 }
        says:
          - Room for a family, and the school is 2..6 blocks away.
          - Two levels, with the bedrooms upstairs.
          - The last tenants stayed 5..11 years.

pools:
  flat feature:
    - About <sqft> square feet, with <feature>.
    - <sqft> sq ft and (freshly painted|newly carpeted|just cleaned).
    - Comes with <feature> and (good|lots of) (light|storage).
    - What people mention first is having <feature>.
  kitchen:
    - (Gas|Induction) range and a dishwasher.
    - Kitchen has (quartz|butcher block|tile) counters and a (pantry|full-size fridge).
    - Eat-in kitchen with a window over the sink.
    - Appliances were (new|replaced) (last year|in the spring).
    - (Clawfoot tub|Walk-in shower) and (excellent|proper) water pressure.
    - Enough counter space to really cook.
  building:
    - One of 4..18 units in a well-kept (1920s|1960s|newer) building.
    - Owner lives (nearby|on site) and fixes things (promptly|the same week).
    - Secure entry, with a (package|bike) room.
    - Neighbors are (friendly|quiet) and mostly long-term.
    - Family owned for 15..45 years.
    - No smoking anywhere on the property.
  street:
    - 3..12 minutes' walk to (the train|the bus|groceries) and (coffee|the library|a good bakery).
    - On a (tree-lined|quiet|flat) (street|block) in <place>.
    - The (Saturday|Sunday) farmers market is around the corner.
    - (Two|Three|Four) blocks from the (park|main street).
    - Easy to reach the highway, but you won't hear it.
    - You can do without a car here.
  laundry in unit:
    - Washer and dryer in the unit.
    - Your own (stacked|full-size) W/D.
  laundry in building:
    - (Coin|Card|Free) laundry (downstairs|on site).
    - Shared laundry room.
  laundry none:
    - No laundry, but the laundromat is (next door|a block away).
    - Wash-and-fold on the corner.
  parking yes:
    - One (garage|covered|off-street) space included.
    - Assigned parking(| with an outlet).
  parking no:
    - Street parking (only|by permit|is usually easy).
    - No parking space.
  pets yes:
    - Cats and (small |)dogs welcome.
    - Pets (fine|OK) with a $(300|400|500) deposit.
  pets no:
    - Sorry, no pets.
    - No animals, (owner's rule|due to allergies).
  lease:
    - (One-year|Twelve-month) lease, then month to month.
    - Water and trash (included|paid), you pay (electric|power and internet).
    - Deposit is one month's rent.
    - We ask for references and proof of income.
    - No application fee(| and a quick answer).
  viewing:
    - Open house (Saturday|Sunday) from (10 to noon|1 to 3|2 to 4).
    - Write with your move-in date to (book|set up) a showing.
    - Shown by appointment(, evenings included|, with a day's notice).
    - Tell us a little about yourself when you reply.
    - Video tour on request.

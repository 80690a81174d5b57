# Bicycles.

categories:
  bicycles:
    facts:
      condition: (like new|excellent|good|good|fair)
      color: (red|blue|green|black|silver|orange)
      frameSize: (S|M|M|L|XL)
      electricAssist: no
    titles:
      - <brand> <name>
      - <brand> <name>, size <frameSize>
      - <brand> <name> <bicycleType> bike
      - <color> <brand> <name> (<frameSize>)
      - <brand> <name>, (just tuned|ready to ride|with extras)
      - <bicycleType> bike - <brand> <name>
      - <brand> <name>, <condition> condition
    outlines:
      - item, bike size, bike work, wear <condition> / (bike extras|), bike terms, meet
      - bike work, item, item, bike size / reason, bike terms, (terms|)
      - item, wear <condition>, bike extras, bike size, bike work, terms
      - item, item, bike work / wear <condition>, bike extras / meet, terms
    items:
      - name: (FX 2|FX 3 Disc)
        price: 380
        picture: bicycle
        facts: { brand: Trek, bicycleType: hybrid }
        says:
          - Quick, upright and easy to live with.
          - My ride to (work|the station) for 2..5 years.
      - name: Domane (AL 4|SL 5)
        price: 1300
        picture: bicycle
        facts: { brand: Trek, bicycleType: road, frameSize: (52|54|56|58) cm }
        says:
          - Smooth over bad pavement on 32 mm tires.
          - Has done (two|three) centuries, never crashed.
      - name: Marlin (5|7)
        price: 420
        picture: bicycle
        facts: { brand: Trek, bicycleType: mountain }
        says:
          - Hardtail with hydraulic brakes.
          - Mostly saw (bike paths|fire roads).
      - name: Allez( Sport| Elite|)
        price: 560
        picture: bicycle
        facts:
          brand: Specialized
          bicycleType: road
          frameSize: (52|54|56|58) cm
        says:
          - Aluminum frame, carbon fork, about 20..22 lb.
          - A (great|proper) first road bike.
      - name: Stumpjumper
        price: 1700
        picture: bicycle
        facts: { brand: Specialized, bicycleType: mountain }
        says:
          - Full suspension 29er with a dropper post.
          - Fork and shock serviced this (season|spring).
      - name: Sirrus
        price: 340
        picture: bicycle
        facts: { brand: Specialized, bicycleType: hybrid }
        says:
          - Flat bars and gears low enough for any hill.
          - Light enough to carry upstairs.
      - name: (Long Haul Trucker|Cross-Check)
        price: 780
        picture: bicycle
        facts:
          brand: Surly
          bicycleType: gravel
          frameSize: (52|54|56|58) cm
        says:
          - Steel frame, Brooks saddle, racks at both ends.
          - Took me 600..990 miles one summer with one flat.
      - name: Topstone
        price: 1050
        picture: bicycle
        facts: { brand: Cannondale, bicycleType: gravel }
        says:
          - Set up tubeless on (40|42) mm tires.
          - Shimano GRX, with mounts for everything.
      - name: Escape 3
        price: 240
        picture: bicycle
        facts: { brand: Giant, bicycleType: hybrid }
        says:
          - Simple, reliable and not a magnet for thieves.
          - 21 speeds and a kickstand.
      - name: (Hightower|Tallboy)
        price: 2600
        picture: bicycle
        facts: { brand: Santa Cruz, bicycleType: mountain }
        says:
          - Carbon frame, wrapped in film since new.
          - Pivot bearings (just replaced|are smooth).
      - name: (C Line|M6L)
        price: 1150
        picture: bicycle
        facts: { brand: Brompton, bicycleType: folding, frameSize: universal }
        says:
          - Folds in 12..20 seconds and goes under a desk.
          - Six speeds, with the front bag.
      - name: Townie 7D
        price: 290
        picture: bicycle
        facts: { brand: Electra, bicycleType: cruiser }
        says:
          - Like pedaling an armchair.
          - Step-through frame, with a basket.
      - name: RadWagon electric
        price: 1000
        picture: bicycle
        facts:
          brand: Rad Power
          bicycleType: cargo
          frameSize: universal
          electricAssist: yes
        says:
          - Did the school run with two kids on the back.
          - Battery is good for 25..40 miles, charger included.
      - name: Level e-bike
        price: 900
        picture: bicycle
        facts: { brand: Aventon, bicycleType: hybrid, electricAssist: yes }
        says:
          - Flattens hills. You arrive without sweating.
          - 300..990 miles on the display, two battery keys.
      - name: (Varsity|Le Tour|World Sport)
        price: 150
        picture: bicycle
        facts: { brand: Schwinn, bicycleType: road, frameSize: (54|56|58) cm }
        says:
          - A ten-speed from 1974..1985 with its original decals.
          - Hung in a dry garage for decades.
      - name: (Volpe|Pista)
        price: 480
        picture: bicycle
        facts: { brand: Bianchi, bicycleType: road, frameSize: (53|55|57) cm }
        says:
          - Lively steel frame, no dents.
          - Hand-built wheels that run true.
      - name: Original 4
        price: 300
        picture: bicycle
        facts: { brand: Woom, bicycleType: kids, frameSize: 20 inch }
        says:
          - So light that a six-year-old can lift it.
          - Outgrown in (one summer|a year and a half).

pools:
  bike size:
    - Frame size is <frameSize>.
    - Size <frameSize>(, come and try it|).
    - It's the <frameSize> frame in <color>.
  bike work:
    - New (chain|chain and cassette|brake pads) (last month|this season).
    - Tuned up at the shop in (March|June|September).
    - (Continental|Schwalbe|Maxxis) tires with (lots of|plenty of) tread.
    - Fresh cables and (grips|housing).
    - Wheels trued and drivetrain (cleaned|degreased).
    - Always stored (indoors|in the hallway).
  bike extras:
    - (Lights|Fenders|Bottle cages) and a (U-lock|bell|pump) included.
    - I'll add a (helmet|floor pump) and spare tubes.
    - Comes with (flat|the original) pedals.
    - The (bag|computer) in the photos isn't included.
  bike terms:
    - Test rides (welcome|around the block) if you leave (your ID|your keys).
    - Serial number is registered and I'll transfer it.
    - Have the (original receipt|proof of purchase).
    - Not parting it out.

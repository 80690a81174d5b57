# Things sold under a brand name.

categories:
  electronics:
    facts: &goodsFacts
      condition: (like new|excellent|excellent|good|good|fair)
    titles: &goodsTitles
      - <brand> <name>
      - <brand> <name>, <condition> condition
      - <brand> <name> (OBO|- price lowered|- must go)
      - (Used |)<brand> <name>(, pickup today|, one owner|)
    outlines: &goodsOutlines
      - item, wear <condition>, tested, reason / meet, terms
      - item, item, wear <condition> / reason, tested, meet, terms
      - item, tested, reason, wear <condition>, terms, meet
      - reason, item, item, tested / wear <condition>, meet, terms
    items:
      - name: (43|50|55|65)" 4K TV
        price: 230
        picture: television
        facts: { brand: (Samsung|LG|TCL|Sony) }
        says:
          - No dead pixels, remote and stand included.
          - You can have the wall mount too.
      - name: WH-1000XM(3|4|5) headphones
        price: 140
        picture: headphones
        facts: { brand: Sony }
        says:
          - Battery still lasts a long flight.
          - New ear pads, with the case and cable.
      - name: bookshelf speakers
        price: 170
        picture: speakers
        facts: { brand: (Klipsch|KEF|Polk|Elac|Advent) }
        says:
          - Far more bass than their size suggests.
          - A matched pair, with grilles and 10..25 feet of wire.
      - name: (PS4 Pro|PS5) with 2..7 games
        price: 280
        picture: console
        facts: { brand: Sony }
        says:
          - Two controllers, neither with stick drift.
          - Quiet fan, reset and ready for your account.
      - name: (X-T2|X-T30|X-E3) with lens
        price: 650
        picture: camera
        facts: { brand: Fujifilm }
        says:
          - Shutter count is about 3..19 thousand.
          - Clean sensor, three batteries and a strap.
      - name: (AE-1|A-1) film camera
        price: 160
        picture: camera
        facts: { brand: Canon }
        says:
          - Meter is accurate and the light seals are new.
          - With the 50mm f/1.8, no haze or fungus.

  computers:
    facts: *goodsFacts
    titles: *goodsTitles
    outlines: *goodsOutlines
    items:
      - name: MacBook Air (M1|M2), (256|512)GB
        price: 540
        picture: laptop
        facts: { brand: Apple }
        says:
          - Battery health is 84..97%.
          - Wiped, signed out, and with its charger.
      - name: ThinkPad (T480|T14|X1 Carbon)
        price: 330
        picture: laptop
        facts: { brand: Lenovo }
        says:
          - (16|32)GB RAM and a fresh SSD.
          - Runs Linux without a fuss.
      - name: (XPS 13|Latitude 7420) laptop
        price: 380
        picture: laptop
        facts: { brand: Dell }
        says:
          - Hinges are tight and every port works.
          - Used for (school|spreadsheets), nothing heavy.
      - name: gaming PC, RTX (3060|3070|4060)
        price: 690
        picture: desktop
        facts: { brand: (NZXT|Corsair|MSI) }
        says:
          - Plays everything I own at 1440p.
          - Comes with a (24|27)-inch monitor and keyboard.
      - name: (wireless |duplex |)laser printer
        price: 65
        picture: printer
        facts: { brand: (Brother|HP|Canon) }
        says:
          - Toner is (half|three quarters|nearly) full.
          - The rare printer that simply prints.

  phones:
    facts: *goodsFacts
    titles: *goodsTitles
    outlines: *goodsOutlines
    items:
      - name: iPhone (12|13|13 mini|14), (128|256)GB
        price: 300
        picture: phone
        facts: { brand: Apple }
        says:
          - Unlocked, with battery health at 81..96%.
          - In a case from the first day.
      - name: iPhone (14|15) Pro( Max|)
        price: 560
        picture: phone
        facts: { brand: Apple }
        says:
          - Paid off and works on any carrier.
          - With the box and an unused cable.
      - name: Galaxy (S22|S23|A54) unlocked
        price: 240
        picture: phone
        facts: { brand: Samsung }
        says:
          - No burn-in on the screen.
          - Two cases and a fast charger included.
      - name: Pixel (6a|7|8)
        price: 190
        picture: phone
        facts: { brand: Google }
        says:
          - Takes (wonderful|great) pictures at night.
          - Factory reset, clean IMEI.

  appliances:
    facts: *goodsFacts
    titles: *goodsTitles
    outlines: *goodsOutlines
    items:
      - name: (top-freezer |apartment-size |)refrigerator
        price: 220
        picture: fridge
        facts: { brand: (Whirlpool|GE|Frigidaire|Kenmore) }
        says:
          - Cold, quiet and scrubbed inside.
          - 28..32 inches wide, and the doors can be reversed.
      - name: front-load washer
        price: 260
        picture: washer
        facts: { brand: (LG|Samsung|Bosch|Maytag) }
        says:
          - No leaks and no musty smell.
          - Hoses included. Bring a dolly.
      - name: (gas|electric) dryer
        price: 170
        picture: washer
        facts: { brand: (Whirlpool|Maytag|Speed Queen) }
        says:
          - Dries a load of towels in 40..55 minutes.
          - New belt and rollers last year.

  instruments:
    facts: *goodsFacts
    titles: *goodsTitles
    outlines: *goodsOutlines
    items:
      - name: (Player|Standard) Stratocaster
        price: 520
        picture: guitar
        facts: { brand: Fender }
        says:
          - Set up with (9s|10s) and low action.
          - Hardly any fret wear, gig bag included.
      - name: (Les Paul|SG) electric guitar
        price: 330
        picture: guitar
        facts: { brand: Epiphone }
        says:
          - Stays in tune, no crackle in the pots.
          - Comes with a small practice amp.
      - name: (P-45|P-125) digital piano
        price: 360
        picture: piano
        facts: { brand: Yamaha }
        says:
          - 88 weighted keys, with stand and pedal.
          - The lessons lasted 4..11 months.
      - name: 14" snare drum
        price: 150
        picture: drum
        facts: { brand: (Ludwig|Pearl|Tama|Gretsch) }
        says:
          - New heads top and bottom.
          - Shell is round and the throw-off is smooth.
      - name: (4/4|3/4) violin outfit
        price: 340
        picture: violin
        facts: { brand: (Eastman|Stentor|Knilling) }
        says:
          - Warm tone, and the bow was just rehaired.
          - Saw my (son|daughter) through school orchestra.
      - name: student trumpet
        price: 270
        picture: trumpet
        facts: { brand: (Bach|Yamaha|King) }
        says:
          - Valves are fast and all slides move.
          - With a 7C mouthpiece and hard case.
      - name: alto saxophone
        price: 620
        picture: saxophone
        facts: { brand: (Yamaha|Selmer|Jupiter) }
        says:
          - Pads seal right down to low B-flat.
          - Neck strap, stand and a box of reeds included.

  tools:
    facts: *goodsFacts
    titles: *goodsTitles
    outlines: *goodsOutlines
    items:
      - name: (tool box, full|mechanic's tool set)
        price: 85
        picture: toolbox
        facts: { brand: (Craftsman|Husky|Stanley|Kobalt) }
        says:
          - Metric and SAE, even the 10 mm.
          - About 60..140 pieces in all.
      - name: (16|20|24) ft extension ladder
        price: 110
        picture: ladder
        facts: { brand: (Werner|Louisville) }
        says:
          - Rope and rung locks work as they should.
          - You'll need a roof rack or a truck.
      - name: (rip|crosscut) hand saw
        price: 35
        picture: saw
        facts: { brand: (Disston|Bahco|Spear & Jackson) }
        says:
          - Straight plate, sharpened and set.
          - From a retired (carpenter's|cabinetmaker's) shop.

pools:
  tested:
    - (Happy to|Can) show you that it works.
    - Try it (for as long as you like|out) before you pay.
    - Everything works (as it should|properly).
    - I'm the (first|only) owner.
    - Checked it over (last night|this morning|on the weekend).
    - Never needed a repair in the time I've had it.

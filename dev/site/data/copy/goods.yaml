# Everything else that is for sale, or free.

categories:
  sporting:
    facts: &goodsFacts
      condition: (like new|excellent|excellent|good|good|fair)
    titles: &goodsTitles
      - <name>
      - <name>, <condition> condition
      - <name> (OBO|- price lowered|- must go)
      - <name>(, pickup today|, moving sale|)
    outlines: &goodsOutlines
      - item, wear <condition>, stored, reason / meet, terms
      - item, item, wear <condition> / reason, stored, meet, terms
      - item, stored, reason, wear <condition>, terms, meet
      - reason, item, item, stored / wear <condition>, meet, terms
    items:
      - name: (REI|Big Agnes|Kelty|Marmot) (2|3|4)-person tent
        price: 130
        picture: tent
        says:
          - Kept us dry through a real storm.
          - Footprint, fly and all the stakes are there.
      - name: (Wilson|Babolat|Head) tennis racket
        price: 60
        picture: racket
        says:
          - Restrung at 50..58 lb, with a new grip.
          - No cracks, only court rash on the bumper.
      - name: (Element|Santa Cruz|Sector 9) skateboard
        price: 55
        picture: skateboard
        says:
          - Complete, with fresh bearings.
          - Turns out I am 34..48 years old.
      - name: (Merrell|Salomon|Danner) hiking boots, size 7..12
        price: 65
        picture: boots
        says:
          - Still waterproof, with deep tread.
          - Half a size too small for me.

  snow:
    facts: *goodsFacts
    titles: *goodsTitles
    outlines: *goodsOutlines
    items:
      - name: (Rossignol|K2|Völkl|Atomic) skis, 156..184 cm
        price: 220
        picture: skis
        says:
          - Waxed and edged, bindings included.
          - About 10..40 days on them, no core shots.
      - name: (Fischer|Madshus|Salomon) cross-country skis
        price: 110
        picture: skis
        says:
          - Waxless, with poles.
          - Suit a skier of (120 to 150|150 to 190) lb.
      - name: (Jackson|Riedell|Bauer) ice skates, size 5..11
        price: 45
        picture: skates
        says:
          - Sharpened and not skated on since.
          - Blade guards and bag included.

  boats:
    facts: *goodsFacts
    titles: *goodsTitles
    outlines: *goodsOutlines
    items:
      - name: (Old Town|Mad River|Wenonah) 15..17 ft canoe
        price: 620
        picture: canoe
        says:
          - Two paddles and two life jackets included.
          - Tracks straight and doesn't take a drop.
      - name: (Catalina 22|O'Day 19|Lido 14) sailboat
        price: 3400
        picture: sailboat
        says:
          - Main, jib and a trailer with working lights.
          - A forgiving boat to learn on.
      - name: (Bayliner|Sea Ray|Glastron) 17..20 ft runabout
        price: 7800
        picture: speedboat
        says:
          - Only 180..520 hours, all in fresh water.
          - New impeller, trailer and cover included.

  clothing:
    facts: *goodsFacts
    titles: *goodsTitles
    outlines: *goodsOutlines
    items:
      - name: (Pendleton|J.Crew|London Fog) coat, size (S|M|L|XL)
        price: 70
        picture: coat
        says:
          - Just back from the cleaner.
          - Lining is intact and no buttons are missing.
      - name: (Red Wing|Timberland|Frye) boots, size 6..12
        price: 105
        picture: boots
        says:
          - Leather was conditioned every season.
          - They run about half a size large.
      - name: (Coach|Madewell|Fossil) leather bag
        price: 80
        picture: handbag
        says:
          - Clean inside, with its dust bag.
          - Big enough for a tablet and lunch.
      - name: (Seiko|Citizen|Tissot|Hamilton) wristwatch
        price: 170
        picture: watch
        says:
          - Keeps time to a few seconds a day.
          - Box, papers and a spare strap.

  general:
    facts: *goodsFacts
    titles: *goodsTitles
    outlines: *goodsOutlines
    items:
      - name: 20..60 (mystery|science fiction|history|cook) books
        price: 40
        picture: books
        says:
          - Mostly hardcovers, sold as one lot.
          - Read once, no writing in them.
      - name: (Seth Thomas|Howard Miller|Antique) mantel clock
        price: 120
        picture: clock
        says:
          - Chimes on the hour, and comes with its key.
          - Runs eight days on a winding.
      - name: Framed (oil|watercolor|acrylic) landscape
        price: 90
        picture: painting
        says:
          - Signed, though I can't make out the name.
          - About 20..36 inches across.
      - name: (Stoneware|Porcelain|Cast iron) teapot and cups
        price: 30
        picture: teapot
        says:
          - Pours without dribbling.
          - A wedding present, and we drink coffee.

  garden:
    titles:
      - <name>
      - <name>, <place> pickup
      - <name>(, this weekend| - last few| OBO)
    outlines:
      - item, item, garden / meet, terms
      - item, garden, reason, meet, terms
    items:
      - name: (Meyer lemon|Fig|Olive|Japanese maple) tree in pot
        price: 55
        picture: plant
        says:
          - About 3..6 feet tall and ready for the ground.
          - Grown from a cutting, never sprayed.
      - name: (Monstera|Rubber plant|Fiddle-leaf fig), 2..5 ft
        price: 40
        picture: plant
        says:
          - It has outgrown its corner.
          - No pests, and the pot comes with it.
      - name: Seasoned (oak|maple|mixed) firewood
        price: 160
        picture: firewood
        says:
          - Price is for half a cord, split to 16 inches.
          - Dried under cover for (two|three) summers.

  free:
    titles:
      - Free <name>
      - <name>, free to a good home
      - Curb alert - <name>
      - <name>, you haul
    outlines:
      - item, item, giveaway, meet
      - item, reason, giveaway / meet
    items:
      - name: (moving boxes|boxes and packing paper|wardrobe boxes)
        price: 0
        picture: boxes
        says:
          - About 12..45 of them, flattened and dry.
          - They have survived (two|three) moves and can do another.
      - name: <color> (couch|loveseat)
        price: 0
        picture: sofa
        facts: { color: (gray|green|red|blue) }
        says:
          - The cat got one arm. The rest is fine.
          - Comfortable, clean and heavy.
      - name: (paperbacks|children's books|old textbooks)
        price: 0
        picture: books
        says:
          - 3..8 grocery bags full.
          - Please take the lot, no picking through.
      - name: (pine|painted|old) dresser
        price: 0
        picture: dresser
        says:
          - One drawer sticks in damp weather.
          - A good weekend project.
      - name: (wood rounds|logs|tree trimmings)
        price: 0
        picture: firewood
        says:
          - From a tree that came down last week.
          - Needs splitting and a year to dry.
      - name: (spider plants|succulent cuttings|tomato seedlings)
        price: 0
        picture: plant
        says:
          - I started far too many.
          - Bring your own pots.

pools:
  stored:
    - Stored (indoors|under cover|somewhere dry) (all year|when not in use).
    - (Cleaned up|Wiped down) and ready to go.
    - Bought (new|secondhand) (locally|from a friend).
    - What you see in the (photos|pictures) is what you get.
    - Ask if you want (measurements|a close-up of anything).
  garden:
    - Bring (a tarp|an old sheet) for your car.
    - I can help you load.
    - More available if you ask.
    - Come (around|through) the side gate, and mind the (hens|dog).
  giveaway:
    - First to (come|reply with a time) gets it.
    - I'll take this ad down when it's gone.
    - Must be gone by (Friday|Sunday night|trash day).
    - On the (porch|driveway), no need to knock.
    - No holds, too many no-shows.

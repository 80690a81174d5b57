# Furniture.

categories:
  furniture:
    facts:
      condition: (like new|excellent|excellent|good|good|good|fair)
      delivery: (yes|no|no)
      wood: (oak|walnut|teak|pine|maple|cherry)
      color: (gray|blue|green|orange|white|red)
    titles:
      - <name>
      - <name>
      - <name>, <condition> condition
      - <name> - (moving sale|must go this week|price lowered)
      - <name>( OBO|, smoke-free home)
      - <name>
    outlines:
      - item, item, wear <condition> / (reason|), home, delivery <delivery>, terms
      - item, wear <condition>, item, reason / delivery <delivery>, meet
      - reason, item, item, wear <condition>, delivery <delivery>, terms
      - item, home, wear <condition>, item / meet, delivery <delivery>, (terms|)
    items:
      - name: (West Elm|Article|Room & Board) sofa, <color>
        price: 620
        picture: sofa
        says:
          - (Seats three|Long enough to nap on), 78..90 inches wide.
          - Cushions are still firm and the covers unzip.
          - Legs come off to get it through a door.
      - name: <color> (velvet|linen|corduroy) loveseat
        price: 240
        picture: sofa
        says:
          - Just 52..62 inches across, right for a studio.
          - The color is (deeper|softer) than it photographs.
          - Steam cleaned last (week|month).
      - name: (Queen|Full) sleeper sofa
        price: 330
        picture: sofa
        says:
          - Guests have actually complimented the mattress.
          - Opens with one hand.
          - <color> fabric. Heavy, as they all are.
      - name: IKEA (Kivik|Ektorp|Klippan) couch
        price: 150
        picture: sofa
        says:
          - Washable <color> cover(, plus a spare|).
          - Already assembled, so your marriage is safe.
          - Deep and (very|really) comfortable.
      - name: (Solid|Farmhouse) <wood> dining table
        price: 380
        picture: table
        says:
          - Seats (six|eight) with the leaf in.
          - 60..78 x 36..40 inches, standard height.
          - Has hosted 5..14 years of holiday dinners.
      - name: Mid-century <wood> coffee table
        price: 190
        picture: table
        says:
          - Tapered legs and (lovely|beautiful) grain.
          - Top was (oiled|refinished) last (summer|year).
          - 42..54 inches long, 15..18 high.
      - name: Small <wood> kitchen table
        price: 85
        picture: table
        says:
          - Fits two comfortably, four if you're friends.
          - Legs unbolt, so it goes in a hatchback.
          - No wobble.
      - name: Pair of <wood> (end|side) tables
        price: 70
        picture: table
        says:
          - Selling the two together.
          - Each is 18..22 inches square.
          - We used them as nightstands.
      - name: (Danish|Vintage|Antique) <wood> writing desk
        price: 290
        picture: desk
        says:
          - Dovetailed drawers, with the original pulls.
          - Finished on the back, so it can face the room.
          - One (dissertation|novel) was written here.
      - name: (Home office|Student|Computer) desk with drawers
        price: 75
        picture: desk
        says:
          - Room for two monitors at 48..60 inches wide.
          - Bottom drawer takes hanging files.
          - Cable hole at the back.
      - name: Six-drawer <wood> dresser
        price: 260
        picture: dresser
        says:
          - Real wood throughout, no particle board.
          - All the drawers (glide|run smoothly).
          - 54..62 wide, 18..20 deep, 30..34 tall.
      - name: IKEA (Hemnes|Malm) chest of drawers
        price: 90
        picture: dresser
        says:
          - Wall anchor kit included.
          - Glued as well as screwed, so sturdier than most.
          - Did duty as a changing table.
      - name: (1960s|Art deco|Mission style) <wood> sideboard
        price: 540
        picture: dresser
        says:
          - Found at an estate sale 6..20 years ago.
          - Works as a TV stand or for records.
          - Maker's stamp inside the top drawer.
      - name: (Tall|Four-shelf|Handmade) <wood> bookcase
        price: 110
        picture: bookcase
        says:
          - Shelves adjust and don't sag.
          - 60..78 inches tall. Books not included.
          - Deep enough for (LPs|art books).
      - name: Billy bookshelf
        price: 30
        picture: bookcase
        says:
          - You know the one.
          - All shelf pins present.
          - Fits in a wagon with the seats down.
      - name: Set of (4|6) <wood> dining chairs
        price: 220
        picture: chair
        says:
          - Seats recovered in (wool|linen|leather).
          - Joints reglued and tight.
          - Price is for the set, which I won't split.
      - name: (Windsor|Shaker|Ladder-back) chair
        price: 55
        picture: chair
        says:
          - My (grandmother's|grandfather's), solid <wood>.
          - More comfortable than it looks.
          - Seat height is 17..19 inches.
      - name: (Queen|King|Full) <wood> platform bed
        price: 280
        picture: bed
        says:
          - Slats included, no box spring needed.
          - Taken apart, with the hardware bagged and labeled.
          - Frame only. Doesn't squeak.
      - name: Twin bed with (trundle|storage drawers)
        price: 140
        picture: bed
        says:
          - Our (son|daughter) has outgrown it.
          - Mattress is yours if you want it.
          - Good for sleepovers.
      - name: (Oval|Gilt|Large beveled) wall mirror
        price: 80
        picture: mirror
        says:
          - About 28..40 inches tall, wired for hanging.
          - Makes a dark hallway twice as bright.
          - Bring a blanket to wrap it in.

pools:
  home:
    - From a (smoke-free|pet-free|smoke-free, pet-free) (home|apartment).
    - We have a (cat|small dog), in case of allergies.
    - Has lived in (the guest room|a room nobody uses|my office).
    - Kept out of direct sun.
    - Please measure your (space|car|doorway) first.
    - Doesn't (suit|fit) the new (place|layout).
  delivery yes:
    - Can deliver (nearby|around <place>) for $(20|30|40).
    - I have a (truck|van) and can drop it off (this weekend|one evening).
    - Curbside delivery (is possible|included) within 5..15 miles.
  delivery no:
    - You haul, from the (second|third|ground) floor.
    - No delivery, but I can help (load|carry it down).
    - Pickup only, (there is an elevator|it's already in the garage|bring a friend).

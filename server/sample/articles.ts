export const SAMPLE_ARTICLES: { id: string; title: string; body: string }[] = [
  {
    id: 'ar-101',
    title: 'What is a decorative overlay?',
    body: `An overlay is a thin layer of cement, sand and polymer that bonds to an existing surface. It gives sound concrete a new color and texture without tearing it out.

## The main kinds

- **Microtopping** goes on paper-thin, by trowel or squeegee, for a smooth floor that takes stain well.
- **Stamp overlay** goes on about 1/4 in thick or more, enough to hold the imprint of stone, brick or wood.
- **Vertical mix** is light and sticky, so it hangs on a wall while you stamp or carve it.
- **Deck systems** cover plywood with lath, a base coat and a finish coat.

## What it cannot do

An overlay adds no strength. If the slab is heaving, settling or crumbling, the overlay will fail with it. A crack that still moves will come through, so tell the customer before you bid.`,
  },
  {
    id: 'ar-102',
    title: 'Preparing the surface',
    body: `An overlay is only as good as its bond, and the bond is decided before the first bag is opened.

1. **Sound the slab.** Tap it or drag a chain. Cut out and patch anything that rings hollow.
2. **Strip it.** Sealer, paint, glue and oil all stop the bond. If water beads, something is still there.
3. **Open the surface.** Grind or shot-blast to the profile on the product's data sheet, then remove all dust.
4. **Repair still cracks.** Carry control and expansion joints up through the overlay.
5. **Check for moisture.** Vapor rising through a slab can lift a coating.
6. **Prime** as the data sheet directs.

Grinding concrete makes silica dust. Use a shroud with a vacuum, or work wet, and wear the right respirator.

Preparation can take as long as the overlay itself, so put those hours in the bid.`,
  },
  {
    id: 'ar-103',
    title: 'Stamping, step by step',
    body: `Stamped concrete and stamped overlays get their pattern the same way: textured mats are pressed in while the mix is still soft.

1. **Plan the layout.** Snap a line for the first row. Every other mat follows it.
2. **Place the mix** at an even depth with a gauge rake, then smooth it.
3. **Wait for the set.** It is ready when a finger leaves a dent and comes away clean.
4. **Apply release** to the mats and the surface so that they do not stick.
5. **Stamp** in the order that you placed, with the mats tight together.
6. **Detail** the edges and joints with skins and chisels.
7. **Cure, wash, color and seal.**

Sun, wind and heat shorten the working time. Place only what the crew can stamp before it hardens, and make a sample board for the customer to approve first.`,
  },
  {
    id: 'ar-104',
    title: 'Coverage, waste and margin',
    body: `## Coverage depends on thickness

Double the thickness and a bag covers half the area. A carving mix that covers 24 sq ft at 3/4 in covers 12 at 1 1/2 in. A rough base takes more too.

## Allow for waste

Some mix stays in the bucket and some lands on the ground. The estimator adds 10% and rounds each product up to whole units:

500 sq ft × 2 coats ÷ 50 sq ft a bag is 20 bags, or **22 bags** with waste.

## Margin is not markup

Markup is profit as a share of cost. Margin is profit as a share of the price. A job that costs $3,000 and sells for $4,000 has a markup of 33.3% and a **margin of 25%**.

Gross margin still has to pay for the truck, the insurance and the office.`,
  },
];
